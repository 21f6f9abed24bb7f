export const data = {
  data: {
    none: 'Noch keine Daten — zum Laden der Streiks bitte verbinden',
    notLoaded: 'Streiks konnten nicht geladen werden',
    loading: 'Streiks werden geladen',
    updateFailed: 'Aktualisierung fehlgeschlagen — Sie sehen gespeicherte Daten',
    offline: 'Offline',
    lastUpdated: 'Zuletzt aktualisiert: {{when}}',
    checkedAt: 'Aktualisiert {{time}}',
    checkedOn: 'Aktualisiert {{date}}',
    checking: 'Wird geprüft…',
    checkFailed: 'Die letzte Prüfung ist fehlgeschlagen.',
    skipped_one: '{{count}} Meldung war nicht lesbar.',
    skipped_other: '{{count}} Meldungen waren nicht lesbar.',
  },
  doubt: {
    noCalendar:
      'Der Streikkalender konnte nicht geladen werden. Angezeigt wird nur die Liste des Ministeriums, und es können Streiks fehlen.',
    cannotCover:
      'Die gespeicherten Daten decken heute nicht ab. Aktualisieren Sie sie oder fragen Sie den Betreiber.',
    notRefreshed: 'Die Daten wurden seit Tagen nicht aktualisiert. Neue Streiks können fehlen.',
    notSaved:
      'Die letzte Aktualisierung wurde möglicherweise nicht gespeichert. Gehen Sie online, um sie neu zu laden.',
    noticesMissing:
      'Angekündigte Streiks fehlen in der Quelle. Sie werden weiter angezeigt, aber andere können fehlen.',
    unreadNotice:
      'Eine Meldung für diesen Tag war nicht lesbar. Es kann ein Streik sein: Fragen Sie den Betreiber.',
    sourceStalled: 'Die Quelle ist möglicherweise veraltet. Neue Streiks können fehlen.',
  },
  fault: {
    network: 'Der Kalender war nicht erreichbar.',
    timeout: 'Der Kalender hat zu spät geantwortet.',
    server: 'Der Server des Kalenders ist überlastet oder gestört. Versuchen Sie es später erneut.',
    busy: 'Der Server des Kalenders hat zu viele Anfragen erhalten und die App gebeten zu warten. Sie versucht es von selbst erneut.',
    empty: 'Die Datei war leer.',
    tooLarge: 'Die Datei war größer als 32 MB.',
    notJson: 'Die Datei war unvollständig oder kein Kalender.',
    changedShape: 'Das Format des Kalenders hat sich geändert. Die App braucht eventuell ein Update.',
    unexpected: 'Die App konnte die Datei nicht lesen.',
    invalidRows: 'Zu viele Meldungen waren nicht lesbar.',
    invalidRecords: 'Die Datei enthielt einen ungültigen Streik.',
  },
  storage: {
    unreadable: 'Ihre Einstellungen waren nicht lesbar. Sie sind unverändert: Versuchen Sie es erneut.',
    newer:
      'Ihre Einstellungen stammen aus einer neueren Version. Aktualisieren Sie die App, um Änderungen zu behalten.',
    damaged: 'Beschädigte Einstellungen wurden zurückgesetzt. Bitte prüfen Sie sie.',
    unsaved:
      'Speichern auf diesem Gerät fehlgeschlagen. Geben Sie Speicher frei und versuchen Sie es erneut.',
  },
  files: {
    title: 'Daten auf diesem Gerät',
    register: 'Streikregister des Ministeriums',
    none: 'Nicht geladen',
    changed: 'Diese Fassung zuerst gesehen am {{date}}',
    received: 'Letzter Eintrag vom {{date}}',
  },
  privacy: {
    title: 'Datenschutz',
    kept: 'Kein Konto, keine Werbung, keine Analyse. Ihre Orte, Verkehrsmittel, Reisen und Erinnerungen bleiben auf diesem Gerät und werden nicht in der Cloud gesichert.',
    widget:
      'Der Text des Widgets kann Ihre Linien nennen. Unter iOS wird er in iCloud gesichert, unter Android können andere Apps ihn lesen.',
    contacted:
      'Die App lädt den öffentlichen Kalender und das Register des Ministeriums von GitHub und Karten von Apple oder Google. Diese sehen wie die Websites, deren Links Sie öffnen, Ihre IP-Adresse, aber keine Ihrer Einstellungen.',
  },
}
