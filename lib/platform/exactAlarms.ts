// Only Android asks for leave to ring on time.
export const exactAlarmsStartDenied = (): boolean => false

export const requestExactAlarms = async (): Promise<void> => {}
