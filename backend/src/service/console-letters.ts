// What a user is told by SMS or e-mail of an agent's decision. The agent's own reason stays in the audit log.
import type { Text } from '@carpool/domain/utils/text';
import type { Letter } from './delivery-service';

const SUBJECT: Text = { en: 'Your Carpool account', fr: 'Votre compte Carpool' };
const write = (en: string, fr: string): Letter => ({ subject: SUBJECT, body: { en, fr } });

export const LETTERS = {
  identity_approved: write(
    'Your identity is verified. You can now book and publish trips.',
    'Votre identité est vérifiée. Vous pouvez maintenant réserver et publier des trajets.',
  ),
  identity_rejected: write(
    'We could not verify your identity from your photos. Open the app to see what to do next.',
    'Vos photos n’ont pas permis de vérifier votre identité. Ouvrez l’application pour connaître la suite.',
  ),
  tries_given: write(
    'You can try again to verify your identity in the app.',
    'Vous pouvez réessayer de vérifier votre identité dans l’application.',
  ),
  user_warned: write(
    'Support has reviewed a report about you and is giving you a warning. Further reports may lead to a suspension. To answer, write to support in the app.',
    'Le soutien a examiné un signalement à votre sujet et vous adresse une mise en garde. D’autres signalements pourraient mener à une suspension. Pour répondre, écrivez au soutien dans l’application.',
  ),
  user_suspended: write(
    'Support has suspended your account. Your upcoming bookings and trips are cancelled, with full refunds.',
    'Le soutien a suspendu votre compte. Vos réservations et trajets à venir sont annulés et remboursés en entier.',
  ),
  user_reinstated: write(
    'Your suspension is lifted. You can sign in again.',
    'Votre suspension est levée. Vous pouvez vous reconnecter.',
  ),
};
