import Button from './Button';
import IconButton from './IconButton';
import useIsLargeText from './useIsLargeText';

/** A header's action with a `title`, which large text reduces to its `icon`. `label` is its accessible name. */
export default function HeaderButton({ title, label = title, icon, variant = 'primary', onPress }) {
  const isLargeText = useIsLargeText();

  if (isLargeText) {
    const iconVariant = variant === 'primary' ? 'primary' : 'surface';
    return <IconButton icon={icon} label={label} variant={iconVariant} onPress={onPress} />;
  }
  return (
    <Button title={title} aria-label={label} icon={icon} variant={variant} isCompact onPress={onPress} />
  );
}
