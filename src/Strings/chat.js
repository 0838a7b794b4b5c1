import { DAY, HOUR, MINUTE } from '#core/time.js';
import { plural } from './formats.js';

export const chat = {
  title: 'Chat',
  communityTab: 'Community rooms',
  therapistsTab: 'Therapists',
  conversations: 'Your conversations',
  rooms: 'Rooms',
  pseudonym: (/** @type {string} */ name) => `In the rooms, people know you as ${name}.`,
  formerMember: 'Former member',
  yourTherapist: 'Your therapist',
  therapistMark: 'Verified therapist',
  hasUnsent: 'Not sent',
  you: 'You',
  preview: (/** @type {string} */ body) => `You: ${body}`,
  noMessages: 'No messages yet',

  room: {
    messages: 'Messages',
    empty: { title: 'No messages yet', message: 'A simple hello is plenty.' },
    gone: {
      title: 'This conversation is not here',
      message: 'Go back to see the ones you can join.',
    },
    emptyDirect: {
      title: 'Start wherever you like',
      message: 'Other members cannot see this conversation.',
    },
    clientIsTold: 'Not for emergencies. Your client is told this too.',
    notForEmergencies: 'Not for emergencies. Replies can take a while; for help now, tap Get help.',
    offline: 'No connection. Messages will load when it returns.',
    older: 'Show earlier messages',
    hidden: 'This message is hidden.',
    sending: 'Sending…',
    notSent: 'Not sent – tap to retry',
    discard: 'Delete unsent message',
    discardTitle: 'Delete this message?',
    discardMessage: 'Its text will be removed from this device.',
    discardConfirm: 'Delete',
    field: 'Message',
    send: 'Send',
    seePremium: 'See Premium',
  },

  worried: {
    title: 'Worried about them?',
    message:
      'A kind reply helps, and so does pointing them to a help line. You do not have to carry this alone: you can call one too.',
  },

  rules: {
    title: 'Room rules',
    intro: 'They keep these rooms safe for everyone.',
    list: [
      'Be kind. Everyone is somewhere different in their recovery.',
      'Never offer, ask for or praise alcohol or drugs.',
      'Share your own experience, not medical advice.',
      'Keep names, contact details and other people’s stories private.',
      'Rooms are not watched around the clock. In an emergency, tap Get help.',
    ],
    accept: 'Accept and send',
  },

  actions: {
    open: (/** @type {string} */ name) => `Report or block: ${name}`,
    title: (/** @type {string} */ name) => `Message from ${name}`,
    reason: 'What is wrong with it?',
    reasons: [
      'Unkind or abusive',
      'Promotes alcohol or drugs',
      'Dangerous advice',
      'Shares private details',
      'Spam or a scam',
      'Something else',
    ],
    report: {
      title: 'Report message',
      message: 'The team will read the message. Its writer is not told who reported it.',
      confirmTitle: 'Send report',
      outcome: 'Thank you. The team will look at it.',
    },
    block: (/** @type {string} */ name) => ({
      title: `Block ${name}`,
      message:
        'You will not see their messages, and neither of you can message the other directly. You can unblock them in Settings.',
      confirmTitle: 'Block',
      outcome: `${name} is blocked.`,
    }),
    hide: {
      title: 'Hide message',
      message: 'It will be hidden from everyone in this room until the team reviews it.',
      confirmTitle: 'Hide',
      outcome: 'Hidden until the team reviews it.',
    },
  },

  blocked: {
    title: 'Blocked people',
    emptyTitle: 'You have not blocked anyone',
    emptyMessage: 'To block someone, use the button beside one of their messages.',
    unblock: 'Unblock',
    unblockPerson: (/** @type {string} */ name) => `Unblock ${name}`,
  },

  inbox: {
    title: 'Inbox',
    emptyTitle: 'No conversations yet',
    emptyMessage: 'When a client writes to you, it appears here, with the longest wait first.',
    crisisWording: 'Crisis wording',
    closed: 'Closed for now',
    /** @param {number} span In milliseconds. */
    waiting(span) {
      if (span < MINUTE) return 'Just arrived';
      if (span < HOUR) return `Waiting ${plural('minute')(Math.floor(span / MINUTE))}`;
      if (span < DAY) return `Waiting ${plural('hour')(Math.floor(span / HOUR))}`;
      return `Waiting ${plural('day')(Math.floor(span / DAY))}`;
    },
  },
};
