import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfileEditor } from '../../hooks/useProfileEditor';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { ToggleRow } from '../common/ToggleRow';
import { AllergyPicker } from '../settings/AllergyPicker';

/** Edits the user's own allergies, which leave the phone only with sharesAllergies. */
export function AllergyQuestion({ sharesAllergies, onSharingChange }) {
  const { t } = useTranslation();
  const { profile, onChange } = useProfileEditor();
  // null leaves the question unanswered.
  const [hasAllergies, setHasAllergies] = useState(profile.allergies.length + profile.avoidedFoods.length > 0 || null);
  const options = [
    { value: false, label: t('household.allergies.no') },
    { value: true, label: t('household.allergies.yes') },
  ];

  function answerQuestion(answer) {
    setHasAllergies(answer);
    onSharingChange(answer && sharesAllergies);
  }

  return (
    <>
      <SectionHeading title={t('household.allergies.question')} />
      <Row role="radiogroup" aria-label={t('household.allergies.question')}>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={value === hasAllergies}
            onPress={() => answerQuestion(value)}
            style={styles.option}
          />
        ))}
      </Row>
      {hasAllergies && (
        <>
          <RowGroup>
            <ToggleRow
              title={t('household.allergies.share')}
              subtitle={t('household.allergies.shareSubtitle')}
              value={sharesAllergies}
              onChange={onSharingChange}
            />
          </RowGroup>
          <AllergyPicker profile={profile} onChange={onChange} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
});
