/** Why a plan can't be read, in words for the user. `message` names the cause. */

export class PlanFileError extends Error {
  constructor(
    message: string,
    readonly title: string = "Can't open this file",
  ) {
    super(message);
  }
}

export class NewerVersionError extends PlanFileError {
  constructor() {
    super('Update the app to open this plan.', 'Made with a newer version');
  }
}
