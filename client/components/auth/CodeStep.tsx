import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ApiError, getErrorMessage, getFieldError } from '@/api/errors';
import { useSignInMutation } from '@/api/signIn';
import { CODE_LENGTH, codeFormSchema } from '@/auth/signInForms';
import { Banner, Button, FieldError, IconButton, Logo, Screen, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useBackHandler } from '@/hooks/useBackHandler';

import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { haptics } = useServices();
  const showToast = useToast();
  const signIn = useSignInMutation(email);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { code: codeError, root: requestError } = formState.errors;
  useBackHandler(true, onChangeEmail);

  function showError(error: Error) {
    haptics.play('warning');
    const codeMessage = getFieldError(error, 'code');
    if (codeMessage) {
      reset();
      setError('code', { message: codeMessage });
    } else {
      // The code may be right, so it stays in the field for another try.
      const type = error instanceof ApiError ? error.code : 'unknown';
      setError('root', { type, message: getErrorMessage(error) });
    }
  }

  const submitForm = handleSubmit(({ code }) => {
    if (!signIn.isPending) signIn.mutate(code, { onError: showError });
  });

  function handleCodeChange(code: string) {
    reset({ code }, { keepDefaultValues: true });
    if (code.length === CODE_LENGTH) void submitForm();
  }

  function handleCodeSent() {
    reset();
    showToast({ message: 'New code sent', type: 'success' });
  }

  return (
    <Screen
      header={
        <View className="min-h-14 flex-row items-center justify-between pt-1">
          <IconButton icon="chevron-back" label="Back" onPress={onChangeEmail} />
          <Logo size={40} />
        </View>
      }
      footer={<Button label="Sign in" loading={signIn.isPending} onPress={submitForm} />}
    >
      <View className="gap-1 pb-2 pt-2">
        <Text role="heading" variant="display">
          Check your email
        </Text>
        <View>
          <Text color="muted">Enter the code we just sent to</Text>
          <Text variant="bodyStrong">{email}</Text>
          <Text color="muted">It works for 10 minutes.</Text>
        </View>
      </View>
      <Controller
        control={control}
        name="code"
        render={({ field }) => (
          <CodeInput
            ref={field.ref}
            value={field.value}
            onChange={handleCodeChange}
            hasError={Boolean(codeError)}
          />
        )}
      />
      <FieldError message={codeError?.message} />
      {requestError?.message && (
        <Banner
          tone="danger"
          icon={requestError.type === 'address_locked' ? 'lock-closed' : undefined}
          message={requestError.message}
        />
      )}
      <View className="items-center gap-1 pt-2">
        <ResendCodeButton email={email} onSent={handleCodeSent} onError={showError} />
        <Button
          label="Use a different email"
          variant="ghost"
          size="small"
          onPress={onChangeEmail}
        />
      </View>
    </Screen>
  );
}
