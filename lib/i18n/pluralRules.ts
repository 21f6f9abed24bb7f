// Hermes has no Intl.PluralRules, which Ukrainian needs.
import 'intl-pluralrules'
