// Refusals about places and the roads between them.
import { invalidField } from './common-refusals';
import { Refusal } from './refusal';
import type { Text } from '../utils/text';

export const unknownPlace = (field: string): Refusal =>
  invalidField('unknown_place', field, {
    en: 'We don’t know this place. Choose one in Canada from the suggestions.',
    fr: 'Nous ne connaissons pas ce lieu. Choisissez-en un au Canada parmi les suggestions.',
  });

export const noRoute = (from: Text, to: Text): Refusal =>
  new Refusal(400, 'no_route', {
    en: `We know of no road from ${from.en} to ${to.en}.`,
    fr: `Nous ne connaissons aucune route entre ${from.fr} et ${to.fr}.`,
  });

export const samePlace = (place: Text): Refusal =>
  new Refusal(400, 'same_place', {
    en: `Choose different places: the route would go nowhere from ${place.en}.`,
    fr: `Choisissez des lieux différents : le trajet ne quitterait pas ${place.fr}.`,
  });

export const unknownVia = (): Refusal =>
  invalidField('unknown_via', 'via', {
    en: 'This route is not one of the choices between these places.',
    fr: 'Cet itinéraire ne fait pas partie des choix entre ces lieux.',
  });
