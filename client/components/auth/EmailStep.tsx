import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { getErrorMessage, getFieldError } from '@/api/errors';
import { useRequestCodeMutation } from '@/api/signIn';
import { emailFormSchema } from '@/auth/signInForms';
import { Banner, Button, OfflineBanner, Screen, TextField } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import { SignInHero } from './SignInHero';

interface EmailStepProps {
  initialEmail: string;
  /** Whether the server ended the previous sign-in. */
  hasExpired: boolean;
  /** Whether the previous sign-in ended because its account was deleted. */
  isAccountDeleted: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  hasExpired,
  isAccountDeleted,
  onCodeSent,
}: EmailStepProps) {
  const isOnline = useIsOnline();
  const requestCode = useRequestCodeMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) =>
        setError('email', { message: getFieldError(error, 'email') ?? getErrorMessage(error) }),
    });
  });

  return (
    <Screen
      footer={<Button label="Send code" loading={requestCode.isPending} onPress={submitForm} />}
    >
      <SignInHero />
      {hasExpired && (
        <Banner
          title="Please sign in again"
          message="Anything that hasn’t synced is kept on this phone, and syncs once you’re back in."
        />
      )}
      {isAccountDeleted && (
        <Banner
          tone="accent"
          icon="checkmark-circle"
          title="Your account is deleted"
          message="Your data is gone from Loadstar and from this phone."
        />
      )}
      {!isOnline && <OfflineBanner message="You’re offline. Connect to get your code." />}
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Email"
            icon="mail-outline"
            placeholder="you@example.com"
            hint="New or returning, we’ll email you a six-digit code."
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={submitForm}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
    </Screen>
  );
}
