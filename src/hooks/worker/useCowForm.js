import { useNavigation } from '@react-navigation/native';
import { cowSchema } from '../../../functions/domain/trimming.js';
import { RepeatedCow } from '../../sync/commands/trimmingCommands.js';
import { describeTreatment, dotted } from '../../utils/describe.js';
import { useForm } from '../useForm.js';
import { usePrompts } from '../usePrompts.js';

/** The form of one cow, new or edited, which offers the earlier row when the cow is a repeat. */
export function useCowForm(initialValues, save) {
  const navigation = useNavigation();
  const { confirm } = usePrompts();

  async function offer(earlier) {
    const wanted = await confirm({
      title: 'Cow already recorded',
      message: dotted(earlier.cowId, describeTreatment(earlier)),
      yes: 'Edit earlier row',
      no: 'Back to the form',
    });
    if (wanted) navigation.push('Cow', { cow: earlier });
  }

  const onSubmit = (cow) =>
    save(cow).catch((error) => {
      if (!(error instanceof RepeatedCow)) throw error;
      offer(error.earlier);
    });

  return useForm({ initialValues, schema: cowSchema, onSubmit });
}
