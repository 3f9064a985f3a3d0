import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { Card } from '../../common/Card';
import { AchievementSheet } from './AchievementSheet';
import { AchievementTile } from './AchievementTile';

/** A card of achievements, each of which opens a sheet with its requirement. */
export function AchievementGrid({ achievements }) {
  const [selectedId, setSelectedId] = useState(null);
  const selectedAchievement = achievements.find(({ id }) => id === selectedId);

  return (
    <Card isFlush style={styles.grid}>
      {achievements.map((achievement) => (
        <AchievementTile key={achievement.id} achievement={achievement} onPress={() => setSelectedId(achievement.id)} />
      ))}
      {selectedAchievement && (
        <AchievementSheet achievement={selectedAchievement} onClose={() => setSelectedId(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.sm },
});
