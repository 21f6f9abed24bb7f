// What people call each transport type, and a line, in the five languages. Search matches a word's beginning. Model-compiled.
import type { Mode } from './modes'

export const TYPE_WORDS: Record<Mode | 'line', string> = {
  train: `treno treni ferrovia ferrovie trains railways railroad Zug Züge Zuege Eisenbahn Bahn
    потяги поїзди залізниця електричка`,
  metro: `metropolitana metropolitane metros subways underground tube métropolitain U-Bahn Ubahn
    метро метрополітен підземка`,
  bus: 'autobus pullman corriera corriere filobus buses Busse coaches autocars автобуси тролейбуси',
  tram: 'trams tramvia tranvia tramways streetcars Straßenbahn Strassenbahn Trambahn трамвай трамваї',
  flight: `volo voli aereo aerei flights planes airplanes airlines vols avions Flug Flüge Flugzeug Fluglinie
    літаки авіарейси авіакомпанія`,
  ferry: `traghetto traghetti battello battelli aliscafo aliscafi nave navi ferry ferries boats ships bateaux
    Fähren Faehren Schiffe Boote пороми катери човен корабель`,
  taxi: 'taxis cabs таксі',
  line: 'linea linee lines lignes Linien лінія',
}
