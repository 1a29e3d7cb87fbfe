// Trusted contacts, safety alerts and reviews.
import type * as review from '@carpool/domain/contracts/review-contract';
import type * as safety from '@carpool/domain/contracts/safety-contract';
import { addContact, listContacts, removeContact } from '../service/contact-service';
import { listReviews, reviewBooking } from '../service/review-service';
import { answerFine, sendSos } from '../service/safety-alert-service';
import { done, type Controller, type OpenController } from './controller';

export const postContact: Controller<typeof safety.addContactContract> = ({ app, viewer, input }) =>
  addContact(app, viewer.id, input);

export const getContacts: Controller<typeof safety.listContactsContract> = async ({ app, viewer }) => ({
  contacts: await listContacts(app, viewer.id),
});

export const postContactRemoval: Controller<typeof safety.removeContactContract> = ({ app, viewer, input }) =>
  done(removeContact(app, viewer.id, input.id));

/** Half a position counts as none: a call for help is not refused over it. */
export const postSos: Controller<typeof safety.sendSosContract> = ({ app, viewer, input: { id, lat, lng } }) =>
  sendSos(app, viewer.id, id, typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null);

export const postFine: Controller<typeof safety.answerFineContract> = ({ app, viewer, input }) =>
  done(answerFine(app, viewer.id, input.id));

export const postReview: Controller<typeof review.reviewBookingContract> = ({ app, viewer, input }) =>
  reviewBooking(app, viewer.id, input.id, input);

export const getReviews: OpenController<typeof review.listReviewsContract> = ({ app, input }) =>
  listReviews(app, input.id, input);
