export const logs = {
  when: 'When',
  date: 'Date',
  time: 'Time',
  /** @param {string} timezone */
  loggedIn: (timezone) => `In ${timezone.replace(/_/g, ' ')} time, where you logged it.`,
  saveChanges: 'Save changes',
  gone: 'This is no longer here',
  goneMessage: 'It may have been deleted on another device.',
  /** @param {string} reason */
  refused: (reason) => `Only on this device. ${reason}`,
  saved: { craving: 'Craving saved', mood: 'Mood saved', journal: 'Entry saved' },
  deleted: { craving: 'Craving deleted', mood: 'Mood deleted', journal: 'Entry deleted' },
};
