import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { reportError } from '@/crashReports/reportError';

/** Shows the links that the build was given. The stores require both where a subscription is sold. */
export function LegalLinks() {
  const { privacyUrl, termsUrl } = Constants.expoConfig?.extra ?? {};
  const links = [
    { label: 'Terms of use', url: termsUrl },
    { label: 'Privacy policy', url: privacyUrl },
  ].filter(({ url }) => typeof url === 'string');

  if (links.length === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-center">
      {links.map(({ label, url }) => (
        <Button
          key={label}
          role="link"
          label={label}
          variant="ghost"
          size="small"
          onPress={() => openURL(url).catch((error) => reportError('Opening a link failed', error))}
        />
      ))}
    </View>
  );
}
