import type { AthleteFormMessages } from '../athleteForm';

export const ATHLETE_FORM_MESSAGES: AthleteFormMessages = {
  nameRequired: 'nameRequired',
  nameTooLong: 'nameTooLong',
  bibTooLong: 'bibTooLong',
  notesTooLong: 'notesTooLong',
  massInvalid: 'massInvalid',
  birthDateInvalid: 'birthDateInvalid',
  birthDateInFuture: 'birthDateInFuture',
};
