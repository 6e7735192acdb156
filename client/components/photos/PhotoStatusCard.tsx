import { View } from 'react-native';

import { BANDS } from '@/components/phases/bodyFatBands';
import { Card, Icon, Text, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { useUploadStatus, type UploadStatus } from '@/media/hooks';

import type { GalleryPhoto } from './gallery';
import { SampleBadge } from './SampleBadge';

interface StatusText {
  icon: IconName;
  color: ColorToken;
  title: string;
  message: string;
}

function describePhoto({ check, queued }: GalleryPhoto, status: UploadStatus | null): StatusText {
  if (queued?.refusal) {
    return { icon: 'alert-circle', color: 'danger', title: 'Not saved', message: queued.refusal };
  }
  if (status === 'offline') {
    const message = 'Saved on this phone. We’ll send it and check the pose when you’re back.';
    return { icon: 'cloud-offline-outline', color: 'info', title: 'Offline', message };
  }
  if (status === 'uploading') {
    const message = 'This takes a moment. You don’t have to wait.';
    return { icon: 'scan-outline', color: 'info', title: 'Checking your pose', message };
  }
  if (check?.advice) {
    const title = 'One thing to fix';
    return { icon: 'alert-circle', color: 'warning', title, message: check.advice };
  }
  if (check?.body_fat_band) {
    const band = BANDS[check.body_fat_band].label.toLowerCase();
    const message = `Body fat from your outline: ${band}. It’s a rough guide, not a measurement.`;
    return { icon: 'checkmark-circle', color: 'accent', title: 'Good pose', message };
  }
  const message = 'The pose check isn’t available, so this photo is just for comparing.';
  return { icon: 'checkmark-circle', color: 'accent', title: 'Saved', message };
}

/** Says how far the upload is, and then what the pose check found. */
export function PhotoStatusCard({ photo }: { photo: GalleryPhoto }) {
  const { icon, color, title, message } = describePhoto(photo, useUploadStatus(photo.queued));

  return (
    <Card role="status" aria-live="polite" className="gap-1">
      <View className="min-h-7 flex-row items-center gap-2">
        <Icon name={icon} size={22} color={color} />
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        {photo.check?.is_sample && <SampleBadge />}
      </View>
      <Text color="muted">{message}</Text>
    </Card>
  );
}
