/** @param {import('commander').Command} _admin */
export function premiumCommands(_admin) {}
