export const notice = {
  notice: {
    title: 'Повідомлення',
    loading: 'Завантаження повідомлення',
    failed: 'Не вдалося завантажити повідомлення.',
  },
}
