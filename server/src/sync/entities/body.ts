import { createReferences, type EntityDefinitions } from '../entityDefinition';

export const bodyEntities: EntityDefinitions<'intakes' | 'dose-logs' | 'metrics'> = {
  intakes: { typeName: 'Intake' },
  'dose-logs': {
    typeName: 'DoseLog',
    dateColumn: 'local_date',
    getReferences: (doseLog) => createReferences('intakes', [doseLog.intakeId]),
  },
  metrics: { typeName: 'Metric', dateColumn: 'local_date' },
};
