import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';
import { Row } from '../common/Row';
import { CELL_MARKS } from './cellMarks';

export function MarkBadges({ marks, style }) {
  const { t } = useTranslation();

  return (
    <Row wraps gap="xs" style={style}>
      {marks.map((mark) => (
        <Badge key={mark} label={t(`planner.marks.${mark}`)} {...CELL_MARKS[mark]} />
      ))}
    </Row>
  );
}
