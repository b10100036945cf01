import { memo } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** A fact after its icon, such as a place. Nothing is drawn without a fact. */
export const IconLine = memo(function IconLine({ icon, text, color = 'muted' }) {
  if (!text) return null;
  return (
    <Row gap="xs">
      <Icon name={icon} size="iconSmall" color={color} />
      <AppText variant="caption" color={color} grow>
        {text}
      </AppText>
    </Row>
  );
});
