import { staffAction } from './staff.js';

/** @param {import('commander').Command} admin */
export function lessonsCommands(admin) {
  const lessons = admin.command('lessons').description('publish, list and withdraw lessons');

  lessons
    .command('publish')
    .alias('update')
    .description('publish new lessons and update existing ones; one wrong file stops them all')
    .argument('<paths...>', 'Markdown files, or folders of them')
    .action(
      staffAction(async (staff, /** @type {string[]} */ paths) => {
        const results = await staff.services.lessons.publisher.publish(paths);
        for (const { id, result } of results) {
          if (result !== 'unchanged') await staff.record({ targetId: id });
        }
        staff.list(results);
      }),
    );

  lessons
    .command('list')
    .description('list every lesson, withdrawn ones too')
    .action(
      staffAction(async (staff) => staff.list(await staff.services.lessons.publisher.list())),
    );

  lessons
    .command('withdraw')
    .description("take a lesson out of the app; readers' progress is kept")
    .argument('<lesson>', 'slug or id')
    .action(
      staffAction(async (staff, /** @type {string} */ slugOrId) => {
        const lesson = await staff.services.lessons.publisher.withdraw(slugOrId);
        await staff.record({ targetId: lesson.id });
        const sentence = `"${lesson.title}" is withdrawn. Publish its file to bring it back.`;
        staff.report(sentence, { ...lesson, status: 'withdrawn' });
      }),
    );
}
