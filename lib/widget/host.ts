// The system's side of the widget. A browser has none, so none of the widget's code is in the web build.

/** Redraws the widget from what is loaded. Never rejects. */
export const updateWidget = async (): Promise<void> => {}

/** Answers the system's own requests for a picture, after `load` has read what is saved. */
export const serveWidget = async (_load: () => Promise<void>): Promise<void> => {}
