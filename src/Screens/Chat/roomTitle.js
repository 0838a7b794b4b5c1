import { chat as text } from '../../Strings/chat.js';

/**
 * A therapist's name is withheld while they are not verified, and gone once they leave.
 * @param {import('#core/chat.js').Room} room
 */
export const roomTitle = (room) => room.title ?? text.yourTherapist;
