export interface DialogAction {
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<Action extends DialogAction = DialogAction> {
  title: string;
  message?: string;
  /** Android shows at most two beside the cancel button. */
  actions: Action[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface Dialogs {
  /** Resolves with the chosen action, or undefined if the user cancels. */
  show<Action extends DialogAction>(request: DialogRequest<Action>): Promise<Action | undefined>;
}
