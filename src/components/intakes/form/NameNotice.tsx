import { joinDetails } from '@core/doses/describeDoses';
import { isProteinProduct } from '@core/doses/isProteinProduct';
import { parseIntakeText } from '@core/doses/parsing/parseIntakeText';
import { normalizeText } from '@core/text/normalizeText';
import Copy from 'lucide-react-native/icons/copy';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import type { IntakeForm } from '@/hooks/intakes/useIntakeForm';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { getStatedValues } from '@/lib/intakes/intakeForm';

/** Says when the typed name is a protein product, is already on the list, or is a sentence that can fill the form. */
export function NameNotice({ form, intakeId }: { form: IntakeForm; intakeId: string }): ReactElement | null {
  const { name } = form.values;
  const draft = parseIntakeText(name, useToday());
  const duplicate = useRecords('intakes').find(
    (intake) => intake.id !== intakeId && name !== '' && normalizeText(intake.name) === normalizeText(name),
  );

  if (isProteinProduct(name)) {
    const message = 'Protein powders, shakes and bars are logged as food, so they count toward your protein target.';
    return <Notice role="alert" icon={Utensils} title="This one is food" message={message} />;
  }
  if (duplicate) {
    const location = duplicate.archivedAt ? 'in your archive' : 'on your list';
    return <Notice icon={Copy} color="warning" message={`${duplicate.name} is already ${location}.`} />;
  }
  if (!draft.name || !draft.doseText || form.values.doseText) return null;
  return (
    <Notice
      icon={Sparkles}
      color="intake"
      message={joinDetails([draft.name, draft.doseText])}
      action={{ label: 'Fill in the form', onPress: () => form.changeValues(getStatedValues(draft)) }}
    />
  );
}
