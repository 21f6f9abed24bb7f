export const advice = {
  whatToDo: {
    title: 'Que faire',
    dated: 'Source du {{date}}',
  },
  adviceTopic: {
    regionalTrains: 'Trains régionaux',
    longDistanceTrains: 'Trains grandes lignes',
    localTransport: 'Transports locaux',
    flights: 'Vols',
    ferries: 'Ferries et bateaux',
    taxis: 'Taxis',
    airportLinks: 'Rejoindre l’aéroport',
  },
  adviceHint: {
    regionalTrains: 'Plages garanties et listes de trains',
    longDistanceTrains: 'Trains garantis et remboursements',
    localTransport: 'Comment marchent les plages garanties',
    flights: 'Vols garantis et remboursements',
    ferries: 'Les traversées maintenues',
    taxis: 'Qui est encore transporté',
    airportLinks: 'Quelles grèves touchent les liaisons',
  },
  adviceLink: {
    trains: 'Trains garantis',
    flights: 'Vols garantis',
    rights: 'Règles de remboursement',
    notices: 'Avis de grève',
  },
  advice: {
    regionalWindows:
      'Sur le réseau national, les trains régionaux de la liste garantie circulent sur les plages {{hours}} du lundi au samedi. Le dimanche et les jours fériés : {{holidayHours}}.',
    trenitaliaRegionalList: 'Trenitalia tient une liste par région. Vérifiez que votre train y figure.',
    trenordList: 'En Lombardie, fiez-vous à la liste de Trenord. Elle peut changer d’une grève à l’autre.',
    regionalUnderWay:
      'Un train Trenitalia déjà parti rejoint en principe son terminus s’il peut l’atteindre dans l’heure suivant le début de la grève. Sinon, il peut s’arrêter avant.',
    beforeAndAfter: 'Des perturbations sont possibles peu avant la grève et après.',
    trenitaliaRegionalRefund:
      'Vous renoncez ? Trenitalia rembourse un billet régional sur demande avant minuit la veille de la grève. Vous pouvez aussi changer de train.',
    trenordRefund: 'Chez Trenord, vous avez 30 jours après la grève pour demander un remboursement.',
    frecceList:
      'Les plages régionales ne couvrent ni les Frecce ni les Intercity. Cherchez le numéro du train dans le tableau A de la page italienne de Trenitalia, renouvelé en juin et décembre.',
    italoList: 'À chaque grève de son personnel, Italo publie les trains garantis sur sa page d’accueil.',
    frecceUnderWay:
      'Un train Trenitalia hors liste peut s’arrêter en route s’il doit arriver plus d’une heure après le début de la grève.',
    frecceRefund:
      'De l’annonce de la grève au départ du train, Trenitalia rembourse les billets Frecce et Intercity, ou vous replace sur un train similaire s’il reste des places.',
    italoRefund:
      'Pour Italo, « non garanti » ne veut pas dire annulé. Utilisez tôt les options de son avis de grève.',
    railCancellation:
      'Si une annulation vous retarde de plus d’une heure, vous choisissez entre remboursement et autre trajet sans frais. Sans offre sous 100 minutes, vous pouvez prendre un autre train ou un car et réclamer des frais raisonnables.',
    railDelay:
      'Une heure de retard peut donner droit à 25 % du prix, deux heures à 50 %, même si la compagnie est en grève. Sauf remboursement déjà obtenu ou information avant l’achat.',
    localWindows:
      'Quand la grève dure toute la journée, chaque exploitant a ses plages garanties, environ six heures au total. Pour une grève courte, suivez l’avis.',
    lastDepartures:
      'Partez bien avant la fin de la plage. Certains exploitants terminent les courses commencées ; à Bologne, le dernier bus garanti part 15 minutes avant.',
    noWindows:
      'Il arrive, rarement, qu’une grève nationale remplace les plages habituelles par une liste de courses. L’avis de l’exploitant fait foi.',
    flightWindows:
      'Les départs prévus sur les plages {{hours}} doivent être assurés, charters compris, tout comme les arrivées internationales jusqu’à une demi-heure après.',
    flightList:
      'Pour chaque grève, l’autorité aérienne ENAC indique les autres vols garantis. Si le vôtre n’y est pas, il peut quand même partir : demandez à la compagnie.',
    flightUnderWay:
      'Un vol intérieur déjà en l’air continue, et un vol retardé qui devait partir avant la grève part quand même.',
    islandFlights:
      'Hors de ces plages, seuls certains vols vers les îles sont protégés, surtout les lignes à un vol par jour.',
    intercontinental:
      'Quand les contrôleurs font grève, toutes les arrivées intercontinentales sont protégées, ainsi que la moitié de ces départs.',
    groundStaff:
      'Quand le personnel aéroportuaire fait grève, un vol sur cinq doit être traité hors des plages garanties.',
    flightRefund:
      'Si la compagnie annule, elle vous doit au choix un remboursement ou un autre vol, plus les repas et l’hôtel éventuel pendant l’attente.',
    flightCompensation:
      'Une indemnité peut être due si la compagnie elle-même est en grève, en général pas s’il s’agit des contrôleurs ou de l’aéroport. Les règles de l’UE étaient en révision en 2026 : vérifiez-les.',
    islandSailings:
      'Les compagnies maintiennent les traversées essentielles vers les îles et les annoncent avant la grève.',
    siremar: 'Chaque archipel sicilien garde en principe au moins un navire Siremar.',
    strait:
      'Lors de grèves passées, Caronte & Tourist a gardé un service réduit entre Messine et Villa San Giovanni.',
    vaporetti:
      'À Venise, les vaporettos ont des liaisons minimales au lieu de plages garanties. Elles figurent dans l’avis d’ACTV.',
    ferryRefund:
      'Départ annulé ou retardé de plus de 90 minutes ? Vous choisissez entre remboursement et autre traversée, avec collation et, au besoin, jusqu’à trois nuits d’hôtel à 80 euros au plus chacune.',
    taxiRides:
      'Lors de grèves passées, les taxis ont continué à transporter les personnes âgées, handicapées ou malades.',
    MXP: 'Malpensa : Trenord remplace en général les Malpensa Express annulés par des cars directs depuis Milano Cadorna (via Paleocapa 1) et Stabio.',
    FCO: 'Fiumicino : une grève des trains peut arrêter le Leonardo Express. Lisez l’avis de Trenitalia et prévoyez un car ou un taxi.',
    CIA: 'Ciampino : l’Airlink combine train et bus, et une grève de l’un ou de l’autre peut l’arrêter. Des cars privés partent de Termini.',
    BLQ: 'Bologne : quand TPER fait grève, le Marconi Express peut s’arrêter toute la journée. Les plages des bus ne le couvrent pas.',
    TRN: 'Turin : le train de l’aéroport dépend des grèves ferroviaires, pas de celles de GTT. Arriva et Flibco ont des cars.',
    PMO: 'Palerme : le train de l’aéroport dépend des grèves ferroviaires. Le car Prestia e Comandè ne relève pas d’AMAT.',
    CTA: 'Catane : une grève d’AMTS touche aussi l’Alibus.',
    BRI: 'Bari : trois sociétés desservent l’aéroport. Le train est à Ferrotramviaria, le bus 16 à AMTAB, la navette à Tempesta.',
  },
  share: {
    text: 'Partager',
    event: 'Ajouter au calendrier',
    copied: 'Copié. Collez-le dans un message.',
    downloaded: 'Ouvrez le fichier téléchargé pour l’ajouter à votre calendrier.',
    shareFailed: 'Le partage a échoué. Vous pouvez copier le texte ici.',
    calendarFailed: 'Impossible d’ouvrir le calendrier. Vous pouvez copier les détails ici.',
  },
}
