import type { ReactElement, ReactNode } from 'react';
import { Column, IconTile, ProgressBar, Row, Text, useFormatter } from '../../ui';
import type { TonedIcon } from './importIcons';

interface StatusHeaderProps extends TonedIcon {
  title: string;
  subtitle: string;
  /** Shown as a percentage and a progress bar. */
  fraction?: number;
  indicator?: ReactNode;
}

/** The top of an upload's or an import's card. */
export function StatusHeader({ icon, tone, title, subtitle, fraction, indicator }: StatusHeaderProps): ReactElement {
  const { formatPercent } = useFormatter();

  return (
    <Column gap="md">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column flex={1}>
          <Text variant="cardTitle" aria-live="polite">
            {title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
        {fraction !== undefined && (
          <Text variant="label" font="semibold">
            {formatPercent(fraction)}
          </Text>
        )}
        {indicator}
      </Row>
      {fraction !== undefined && <ProgressBar fraction={fraction} label={title} />}
    </Column>
  );
}
