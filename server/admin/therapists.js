/** @param {import('commander').Command} _admin */
export function therapistsCommands(_admin) {}
