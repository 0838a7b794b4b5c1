/** @param {import('commander').Command} _admin */
export function lessonsCommands(_admin) {}
