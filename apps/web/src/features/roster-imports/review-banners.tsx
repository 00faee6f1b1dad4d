import {
  BUILDING_ACTIONS,
  type RenamedBuilding,
  type RosterOptions,
  type RosterPreview,
} from '@foyer/contracts/roster-imports';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { Select } from '@foyer/web-ui/select';
import type { ReactElement } from 'react';

interface OptionsProps {
  options: RosterOptions;
  onChange: (changes: RosterOptions) => void;
}

function RenamedBuildingBanner({
  nameInFile,
  currentName,
  options,
  onChange,
}: OptionsProps & RenamedBuilding): ReactElement {
  const { buildings: answers = [] } = options;
  const answer = answers.find((item) => item.nameInFile === nameInFile);
  const choices = [
    { value: '', label: 'Choose…' },
    { value: 'rename', label: `Yes, name it ${nameInFile}` },
    {
      value: 'keep_name',
      label: currentName ? `Yes, keep the name ${currentName}` : 'Yes, leave it without a name',
    },
    { value: 'add', label: 'No, add another building' },
  ];

  function saveAnswer(value: string): void {
    const action = BUILDING_ACTIONS.find((candidate) => candidate === value);
    const otherAnswers = answers.filter((item) => item !== answer);
    onChange({ buildings: action ? [...otherAnswers, { nameInFile, action }] : otherAnswers });
  }

  return (
    <Banner
      tone={answer ? 'neutral' : 'warning'}
      title={
        currentName
          ? `Is ${nameInFile} the same building as ${currentName}?`
          : `Is ${nameInFile} the building that you already have?`
      }
      action={
        <Select
          label={`Is ${nameInFile} already in Foyer?`}
          isLabelHidden
          className="w-[18rem] max-w-full text-text"
          options={choices}
          value={answer?.action ?? ''}
          onChange={({ target }) => saveAnswer(target.value)}
        />
      }
    >
      The file lists its units under a name that Foyer does not know.
    </Banner>
  );
}

/** What the manager must settle before importing, and the corrections that Foyer offers. */
export function ReviewBanners({
  preview,
  ...optionsProps
}: OptionsProps & { preview: RosterPreview }): ReactElement {
  const { options, onChange } = optionsProps;
  const questions = preview.questions.filter(({ code }) => code !== 'building_renamed');
  const { correction, reason: offerReason } =
    preview.warnings.find((warning) => warning.correction) ?? {};
  const otherColumns = options.columns?.filter(({ title }) => title !== correction?.title) ?? [];

  return (
    <>
      {questions.map(({ code, reason }) => (
        <Banner key={code} tone="warning" title="One thing to settle before importing">
          {reason}
        </Banner>
      ))}
      {preview.renamedBuildings.map((building) => (
        <RenamedBuildingBanner key={building.nameInFile} {...building} {...optionsProps} />
      ))}
      {correction && (
        <Banner
          title="Do these unit numbers include the building?"
          action={
            <Button
              variant="secondary"
              onClick={() => onChange({ columns: [...otherColumns, correction] })}
            >
              Read as building and unit
            </Button>
          }
        >
          {offerReason}
        </Banner>
      )}
    </>
  );
}
