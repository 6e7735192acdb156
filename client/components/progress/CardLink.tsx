import { Button } from '@/components/ui';

interface CardLinkProps {
  label: string;
  onPress: () => void;
}

/** Opens a card's details, from the end of its header. */
export function CardLink({ label, onPress }: CardLinkProps) {
  return (
    <Button
      label={label}
      variant="ghost"
      size="small"
      trailingIcon="chevron-forward"
      className="-mr-4"
      onPress={onPress}
    />
  );
}
