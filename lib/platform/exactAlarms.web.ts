export const exactAlarmsStartDenied = (): boolean => false

export const requestExactAlarms = async (): Promise<boolean> => false
