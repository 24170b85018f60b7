import { getTimeOfDay } from '@core/dates/localDate';
import type { Session } from '@core/training/workoutRecords';
import { DISTANCE_UNITS } from '@core/units/conversions';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { DateChip, TimeChip } from '@/components/ui/controls/DateTimeChips';
import { FieldError, NumberField, TextField, type TextFieldProps } from '@/components/ui/controls/TextField';
import { Row } from '@/components/ui/layout/Flex';
import { useEndOfMinute } from '@/hooks/useEndOfMinute';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { createSessionInput, readSessionInput, type SessionInput } from '@/lib/training/sessionInput';

import { FormSheet } from './FormSheet';

interface SessionDetailsSheetProps {
  title: string;
  /** A saved session, or the prefill of a new one. */
  session: Session;
  onSave: (session: Session) => Promise<unknown>;
  onClose: () => void;
}

export function SessionDetailsSheet({ title, session, onSave, onClose }: SessionDetailsSheetProps): ReactElement {
  const today = useToday();
  const { units } = useProfile();
  const [edits, setEdits] = useState<Partial<SessionInput>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const input = { ...createSessionInput(session, units), ...edits };
  const { editedSession, errors } = readSessionInput(input, session, units, useEndOfMinute());
  const startTime = editedSession ? getTimeOfDay(new Date(editedSession.startedAt)) : input.time;

  function bindField(name: keyof SessionInput): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'> {
    return {
      value: input[name],
      error: wasSubmitted ? errors[name] : null,
      onChangeText: (text) => setEdits({ ...edits, [name]: text }),
    };
  }

  async function saveSession(): Promise<void> {
    setWasSubmitted(true);
    if (editedSession) await onSave(editedSession);
  }

  const footer = <Button label="Save workout" onPress={saveSession} />;
  return (
    <FormSheet title={title} isEdited={Object.keys(edits).length > 0} footer={footer} onClose={onClose}>
      <TextField label="Name" returnKeyType="done" {...bindField('title')} />
      <Row wrap>
        <DateChip label="Date" value={input.date} maxDate={today} onChange={(date) => setEdits({ ...edits, date })} />
        <TimeChip label="Start time" value={startTime} onChange={(time) => setEdits({ ...edits, time })} />
      </Row>
      <FieldError message={errors.time} />
      <Row align="flex-start">
        <NumberField label="Minutes" placeholder="0" fill {...bindField('minutes')} />
        <NumberField label="Seconds" placeholder="0" fill {...bindField('seconds')} />
      </Row>
      {session.kind === 'cardio' && (
        <NumberField
          label="Distance"
          placeholder="Optional"
          suffix={DISTANCE_UNITS[units].symbol}
          {...bindField('distance')}
        />
      )}
      <TextField label="Note" placeholder="How did it feel?" multiline {...bindField('note')} />
    </FormSheet>
  );
}
