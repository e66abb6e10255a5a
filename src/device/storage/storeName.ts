/** The name of the learner's store on the device. Changing it would orphan their data. */
export const STORE_NAME = 'zhuyin-typing-tutor';
