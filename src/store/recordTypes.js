/** The record types that the queue can write to, by the `type` of their writes. */
export const RECORD_TYPES = {
  task: {
    collection: 'tasks',
    uploadField: 'taskId',
    getPhotoIds: task => task.answers.flatMap(answer => answer.photoIds),
  },
};
