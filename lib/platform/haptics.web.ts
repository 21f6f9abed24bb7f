export function tapFeedback(): void {}
