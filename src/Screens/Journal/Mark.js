import { Icon } from '../../Components/Icon.js';
import { Row } from '../../Components/Row.js';
import { Text } from '../../Components/Text.js';
import { space } from '../../Theme/index.js';

/**
 * Says what kind of entry a card holds.
 * @param {{ icon: import('../../Components/Icon.js').Glyph, label: string }} props
 */
export function Mark({ icon, label }) {
  return (
    <Row gap={space.xs}>
      <Icon icon={icon} size={16} />
      <Text variant="small" tone="primary" bold>
        {label}
      </Text>
    </Row>
  );
}
