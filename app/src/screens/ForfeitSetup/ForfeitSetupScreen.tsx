import {
  Card,
  ConfirmModal,
  PillButton,
  PillField,
  Screen,
  Txt,
} from '../../components';
import {useConnection} from '../../hooks/useConnection';
import {useDiscardQuestion} from '../../hooks/useDiscardQuestion';
import type {ScreenProps} from '../../utils/routes';
import {ForfeitCard} from './ForfeitCard';
import {useForfeitSetup} from './useForfeitSetup';

export const ForfeitSetupScreen = ({
  navigation,
}: ScreenProps<'ForfeitSetup'>) => {
  const {offline} = useConnection();
  const {form, current, next, proposal, partner, isFirst, ...setup} =
    useForfeitSetup();
  const discardQuestion = useDiscardQuestion(form.values.text.trim() !== '');
  const mineToAccept = proposal?.proposedBy === partner?.id && !!proposal;
  const startsIfAccepted = `If accepted today, it starts ${setup.startIfAccepted}.`;
  return (
    <Screen
      title="Forfeit"
      layout="form"
      offline={offline}
      onBack={navigation.goBack}>
      {proposal && (
        <ForfeitCard
          title={
            mineToAccept
              ? `${partner?.displayName} proposes`
              : `Waiting for ${partner?.displayName} to accept`
          }
          text={proposal.text}
          note={startsIfAccepted}>
          {mineToAccept && (
            <PillButton
              label="Accept"
              icon="handshake-outline"
              busy={setup.accepting}
              onPress={() => setup.accept(proposal)}
            />
          )}
        </ForfeitCard>
      )}
      {current && (
        <ForfeitCard
          title="At stake this week"
          text={current.text}
          note="Whoever misses their goal owes this. If you both miss, you both owe it."
        />
      )}
      {next && (
        <ForfeitCard
          title="Agreed for next week"
          text={next.text}
          note={`It starts ${setup.startWording(next.effectiveWeek)}.`}
        />
      )}
      <Card
        title={
          isFirst && !proposal ? 'What does a miss cost?' : 'Propose another'
        }>
        <Txt colour="muted">
          {proposal
            ? 'A new proposal replaces the one that is waiting.'
            : `One of you proposes a forfeit and the other accepts it. ${startsIfAccepted}`}
        </Txt>
        <PillField
          label="Forfeit"
          placeholder="Cooks dinner on Friday"
          counter="forfeit"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={form.values.text}
          onChangeText={form.handleChange('text')}
          error={form.touched.text && form.errors.text}
        />
        <PillButton
          label="Propose"
          kind={isFirst && !proposal ? 'primary' : 'secondary'}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <PillButton
          label={
            isFirst && (!proposal || mineToAccept) ? 'Skip for now' : 'Done'
          }
          kind="quiet"
          onPress={navigation.goBack}
        />
      </Card>
      <ConfirmModal {...discardQuestion} />
    </Screen>
  );
};
