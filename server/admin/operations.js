/** @param {import('commander').Command} _admin */
export function operationsCommands(_admin) {}
