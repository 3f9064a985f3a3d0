import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../hooks/useStoreValue';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { PictureTile } from '../../common/PictureTile';
import { Row } from '../../common/Row';
import { getProgramPicture } from './programPicture';

export function ProgramRow({ program }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFollowed = useProfile((profile) => profile.workoutProgramId === program.id);

  return (
    <Card onPress={() => navigation.navigate('ProgramView', { programId: program.id })}>
      <Row gap="md">
        <PictureTile emoji={getProgramPicture(program)} size={64} />
        <Column fills gap="xs">
          <AppText variant="section" maxScale={1.5}>
            {program.name}
          </AppText>
          <Row wraps gap="xs">
            <Badge label={t('workouts.programs.dayCount', { count: program.days.length })} />
            {isFollowed && <Badge tone="success" icon="checkmark-circle" label={t('workouts.programs.followed')} />}
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
      <AppText color="secondaryText">{program.description ?? program.days.map((day) => day.name).join(' · ')}</AppText>
    </Card>
  );
}
