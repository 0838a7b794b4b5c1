/** @param {import('commander').Command} _admin */
export function chatCommands(_admin) {}
