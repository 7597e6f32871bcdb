import limits from '../../domain/limits.json';
import { InputBox, LabelledControl, ListSection, NumberStepper, PaddedRow } from '../ui';

export function ExaminationSettings({
  settings: { timeLimitMin, validMonths, studyText },
  onChange,
}) {
  return (
    <>
      <ListSection>
        <PaddedRow>
          <NumberStepper
            label="Minutes allowed (0 for no limit)"
            value={timeLimitMin ?? 0}
            max={limits.MAX_TIME_LIMIT_MINUTES}
            onChange={minuteCount => onChange({ timeLimitMin: minuteCount || null })}
          />
        </PaddedRow>
        <PaddedRow>
          <NumberStepper
            label="Months a pass is valid (0 for always)"
            value={validMonths ?? 0}
            max={limits.MAX_VALID_MONTHS}
            onChange={monthCount => onChange({ validMonths: monthCount || null })}
          />
        </PaddedRow>
      </ListSection>
      <LabelledControl label="Study text">
        <InputBox
          label="Study text"
          placeholder="Optional. It is shown before the test starts."
          value={studyText}
          maxLength={limits.MAX_LONG_TEXT_LENGTH}
          multiline
          onChangeText={text => onChange({ studyText: text })}
        />
      </LabelledControl>
    </>
  );
}
