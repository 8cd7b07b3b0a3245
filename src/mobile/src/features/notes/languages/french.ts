import { parsePhrases } from '@/features/formatting/parsePhrases'
import { inflectStems } from './inflectStems'
import type { CueTable, NoteRules } from './types'

const NUMBERS =
  'deux|trois|quatre|cinq|six|sept|huit|neuf|dix|douze|quinze|vingt|trente|quarante|cinquante|soixante|cent|cents|mille|@number'
const TASK_STEMS = `contact téléphon réserv planifi organis prépar rédig vérifi confirm corrig répar remplac
  install command apport livr termin finalis partag publi test demand invit inform sign annul relanc
  regard pass repass occup charg valid imprim dépos chang cherch étudi analys évit coup arrêt`
const CHOICE_STEMS = 'gard report repouss décal abandonn adopt opt lanc embauch'

const CUES: CueTable = {
  commitment: `je vais|dois|peux, il faut que je, je m' engage`,
  assignment: `@name|elle|équipe va|doit|devra|vont|doivent, @name tu vas|dois`,
  instruction: `tu vas|dois, vous allez|devez|devrez, il faut|faudra, quelqu' un doit`,
  request: `peux|pourrais tu, pouvez|pourriez vous, tu peux|pourrais|pourras, vous pouvez|pourriez, merci de|d',
    pense|pensez à, n' oublie|oubliez pas, veuillez`,
  plan: 'on va|doit, nous allons|devons',
  taskVerb: `${inflectStems(`${TASK_STEMS} envoy renvoy appel rappel pay achet déploy`, 'er')},
    écrire, relire, finir, prévenir, revenir, transmettre, prescrire, prendre, faire, mettre`,
  finiteTaskVerb: `${inflectStems(TASK_STEMS, 'e es ez erai era erons')},
    ${inflectStems('enverr renverr appeller rappeller écrir relir finir préviendr reviendr transmettr mettr fer prendr', 'ai a ons')},
    envoie|envoies|envoyez|appelle|appelles|appelez|rappelle|rappelez|écris|relis|relit|finis|préviens|prévient,
    reviens|revenez|transmets|prescris|prenez|faites, mets|met|mettez à jour, le|la fais,
    on vous|te|leur envoie|appelle|rappelle|livre`,
  taskSubject: `je, j', tu`,
  stativeVerb:
    'être, avoir, savoir, voir, dire, comprendre, imaginer, avouer, aimer, adorer, coûter, augmenter, baisser, arriver, bien, mieux',
  deadline: `aujourd' hui, demain, lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche, ce soir|matin, cet après midi,
    cette semaine, semaine|réunion prochaine, mois prochain, prochaine réunion, d' ici, avant midi, avant la fin,
    avant|pour le ${NUMBERS}, dès que, tout de suite, dans la journée, par jour,
    dans|sous|pendant un|une|${NUMBERS} heure|heures|jours|semaine|semaines|mois`,
  nonFuture: `hier, d' habitude, souvent, toujours, parfois, depuis, je me demande, appelle pour|parce|au|car`,
  immediacy: 'ici, une seconde|minute, un instant',
  decision: `décidé, décidons, décision est, sommes|est|avons|a convenu|convenus, avons|a choisi|retenu|opté|tranché,
    est validé|validée|acté|approuvé|adopté, sommes|est d' accord pour`,
  choice: `on part|reste sur, nous partons sur, je pars sur, on ${inflectStems(CHOICE_STEMS, 'e')}|retient|choisit, nous ${inflectStems(CHOICE_STEMS, 'ons')}|retenons|choisissons`,
  indecision:
    'rien, personne, aucune décision, à décider, sera décidé, une fois que, quand on|nous',
  choiceVerb: `${inflectStems(CHOICE_STEMS, 'er')}, choisir, retenir, utiliser, partir|rester sur`,
  directive: `${inflectStems(CHOICE_STEMS, 'ons')}, partons, prenons, faisons, restons`,
  proposal: `on pourrait|devrait|peut, nous pourrions|devrions, je propose|suggère|recommande, je vous propose|conseille|recommande,
    et si on|nous, il faudrait, pourquoi ne pas`,
  groupPronoun: 'on, nous',
  requirement: 'doit|doivent|devra être|avoir',
  preference: 'on veut, nous voulons, il vaut mieux',
  specification: 'sera, seront, aura, auront, va|vont être|avoir',
  exclusion: `pas besoin de|d', on ne va pas, nous n' allons pas`,
  wish: `aimerais, aimerait, aimerions, voudrais, voudrait, je veux|rêve|souhaite, serait bien|super|sympa|génial, idéalement, si seulement`,
  reversal: `finalement, plutôt, à la place, au lieu, changé d' avis, changement de programme|plan, tout compte fait`,
  retraction: `on oublie le|la|les|l', oublie|oubliez|oublions le|la|les|l', on laisse tomber`,
  replacement: "au lieu de|du|d'|des, à la place de|du|d'|des, plutôt que|qu'",
  addition: 'aussi, également, encore, autre, de plus',
  cancellation: inflectStems('annul abandonn supprim renonc', 'er e ons é ée'),
  acknowledgement: 'oui, ouais, ok, bien, voilà, exactement, bien sûr',
  agreement: `d' accord, bonne|excellente idée, ça marche, ça me|nous va|convient, entendu, parfait, très bien, allons y,
    allez y, faisons ça, tout à fait, pas de problème|souci, volontiers`,
  refusal: 'non, pas maintenant|vraiment, je ne peux pas',
  objection: `mauvaise idée, trop cher|chère|risqué|tard|tôt, pas question|possible, hors de question,
    impossible, je ne pense|crois pas, ne marchera pas, laisse|laissez tomber, refusé, rejeté, pas la peine`,
  negation: `ne, n', pas, jamais`,
  hedge: `peut être, probablement, éventuellement, sans doute, j' espère, par exemple`,
  condition: 'si, à moins, au cas où',
  deferral: `sais|sait|savons pas, aucune idée, bonne question, pas sûr|sûre, à voir|vérifier|confirmer, on verra, renseigner, renseigne,
    vais|dois|faut|faudra vérifier|demander, difficile à dire, personne ne sait, pas encore décidé, en reparle|reparlera, l' ignore`,
  openIssue: `question ouverte, question reste, reste à savoir|décider|déterminer, pas encore décidé|tranché, en suspens,
    sait|savons toujours pas, sait|savons pas encore`,
  rhetorical: `n' est ce pas, qui sait, à quoi bon, pourquoi pas, tu vois, vous voyez, hein, qui l' eût|aurait cru,
    des|autres questions, autre chose`,
  questionWord: `qui, que, qu', quoi, quand, où, pourquoi, comment, combien, quel|quelle|quels|quelles`,
  polarQuestion: `est ce,
    faut|t|est|doit|peut il|elle|on, avons|devons|allons|pouvons nous, avez|savez|êtes vous, sont|ont ils|elles`,
  quantityQuestion: 'quand, combien, quelle date|heure',
  number: NUMBERS,
  smallTalk: `bonjour, bonsoir, salut, bienvenue, merci, au revoir, à bientôt, bonne journée|soirée, comment allez vous,
    comment ça va, c' est tout, vous m' entendez, asseyez vous`,
  procedure: `diapo, diapositive, point|sujet suivant, passons, passer|passe au|à, commençons, commencer, mon écran,
    vous montrer|expliquer|présenter, parler de, répéter, bref, me dire,
    faire vite|court`,
  overview: `ordre du jour, objectif, but, cette réunion, le point sur, appelle pour|parce|au, en résumé, le problème`,
  continuation: 'parce, car, ou, qui, dont, alors que',
  determiner: `le, la, les, l', un, une, des, du, notre, votre, nos, vos, mon, ma`,
  personalPronoun: `je, j', tu, me, m', moi, te, toi, vous`,
  anaphor: `ça, cela, c', il, elle, ils, elles, celui, celle, m' en, je le|la|l'|les, te|vous le|la|l'|les`,
}

export const FRENCH_RULES: NoteRules = {
  normalizeWord: (key) => key.replaceAll("'", "' "),
  stopWords:
    parsePhrases(`a, à, accord, ah, ai, allez, allons, alors, après, as, assez, au, aussi, autre, aux, avais,
    avait, avant, avec, avez, avoir, avons, bah, beaucoup, ben, bien, bon, bonne, c', ça, car, ce, cela, celle, celui,
    ces, cet, cette, chez, chose, combien, comme, comment, coup, d', dans, de, déjà, depuis, des, dire, dit, dois, doit, donc,
    du, elle, elles, en, encore, enfin, ensuite, es, est, et, était, été, êtes, être, faire, fais, fait, faut, ici, il, ils, j', je,
    juste, l', la, là, le, les, leur, lui, m', ma, mais, me, même, mes, moi, moins, mon, n', ne, non, nos, notre, nous,
    ok, on, ont, ou, où, ouais, oui, par, parce, pas, pense, personne, peu, peut, peux, plus, pour, pourquoi, puis, qu', quand,
    que, quel, quelle, quelqu', quelque, qui, quoi, rien, s', sa, sais, sans, se, sera, ses, si, sommes, son, sont, suis, sur,
    t, t', ta, te, toi, ton, toujours, tous, tout, toute, très, trop, tu, un, une, va, vais, vas, voilà, voir, vont, vos, votre, vous, vraiment, y`),
  genericNouns: parsePhrases('chacun, certains, demain'),
  danglingWords: parsePhrases(
    'le, la, les, une, des, du, de, à, au, et, ou, mais, que, si, dans, sur, notre, votre, je, on'
  ),
  clauseOpeners: parsePhrases(`je, j, tu, il, ils, on, c'est`),
  auxiliaries:
    parsePhrases(`ai, as, a, ont, suis, es, est, sont, vais, vas, va, vont, dois, doit, peux, peut,
    pourrait, devrait, faut, faudrait, veux, veut`),
  coordinators: parsePhrases('et, mais, donc, ou, alors, puis, bon'),
  subordinators: parsePhrases(
    'si, que, quand, comme, où, dont, lorsque, comment, pourquoi, combien, pense, crois, sais, vois'
  ),
  repeatableWords: parsePhrases('nous, vous, faire, un, zéro'),
  maxVerbDistance: 3,
  leadingMarkerPattern:
    /^(?:(?:alors(?! qu)|donc|ben|bah|eh bien|et|mais|oui|ouais|ok|ah|oh|du coup|en fait|bref|(?:bon|bien|très bien|parfait|non|enfin|voilà|(?:bonjour|salut)(?: à tous| tout le monde)?|désolée?|écoutez?|d['’]accord)(?=,)|bon(?= alors| ben| donc)),?\s+)+/i,
  innerMarkerPattern:
    /, (?:tu vois|vous voyez|tu sais|en fait|du coup|genre|enfin|disons|bon|ben|quoi|voilà|hein)(?:,|(?=\.))/gi,
  clauseBoundaryPattern:
    /[,;] (?=(?:et|mais|donc|puis) )|,? (?=(?:et|mais|donc) (?:je|on|nous|vous|il) )/g,
  questionOpeningPattern:
    /^(?:est-ce|qu'est-ce|qui|combien|pourquoi|comment|quel(?:le)?s?|\S+-(?:tu|il|elle|on)|(?:pouvez|pourriez|avez|savez)-vous) /,
  cues: CUES,
}
