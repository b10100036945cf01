import { AppText } from './AppText';
import { Column, Row } from './Stack';

/** A heading over its content, with room for a control or a count at the heading's end. */
export function Section({ title, trailing, children }) {
  return (
    <Column>
      <Row spread>
        <AppText variant="heading" role="heading" aria-level={2} grow>
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}
