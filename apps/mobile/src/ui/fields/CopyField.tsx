import type { ReactElement } from 'react';
import { CopyButton } from '../controls/CopyButton';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { radii, sizes, spacing } from '../theme/tokens';

interface CopyFieldProps {
  /** Copied whole. A URL is displayed without its scheme. */
  value: string;
  /** The button's accessibility label, such as "Copy link". */
  copyLabel: string;
}

/** Example: "https://" */
const WEB_SCHEME = /^https?:\/\//;

export function CopyField({ value, copyLabel }: CopyFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.frame}>
      <Text numberOfLines={1} style={styles.value}>
        {value.replace(WEB_SCHEME, '')}
      </Text>
      <CopyButton text={value} label={copyLabel} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: sizes.control,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { flex: 1, writingDirection: 'ltr' },
}));
