import { parsePhrases } from '@/features/formatting/parsePhrases'
import { inflectStems } from './inflectStems'
import type { CueTable, NoteRules } from './types'

const NUMBERS =
  'dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|doce|quince|veinte|treinta|cuarenta|cincuenta|cien|doscientos|mil|@number'
const TASK_STEMS = `mand llam contact reserv program organiz prepar redact revis verific confirm actualiz arregl
  repar instal entreg public pregunt invit avis firm pag cancel compr encarg ocup recet investig`
/** The third person of these mostly describes an event, not a task: "el dolor cambia". */
const EVENT_STEMS = 'cambi termin habl pas mir'
const TASK_INFINITIVES = `${inflectStems(`${TASK_STEMS} ${EVENT_STEMS}`, 'ar').replaceAll('|', ' ')} enviar comprobar probar escribir pedir traer corregir compartir subir volver tomar`
const CHOICE_STEMS = 'aplaz retras descart adopt opt'
const ENCLITIC_PRONOUN = /(?<=..[aei]r)(me|te|se|nos|os|l[aeo]s?)$/

const CUES: CueTable = {
  commitment: 'voy a, tengo que, debo, puedo, me comprometo a',
  assignment:
    '@name|equipo va|van a, @name|equipo tiene|tienen que, @name|equipo debe',
  instruction: 'vas a, tienes|tiene|hay que, debes, debe',
  request:
    'puedes, podrías, podría usted, puede usted, me puede, podéis, por favor, no olvides|olvide, acuérdate de, recuerda, recuerde',
  plan: 'vamos a, tenemos que, debemos',
  taskVerb: `${inflectStems(TASK_INFINITIVES, '')}, hacer`,
  finiteTaskVerb: `${inflectStems(TASK_STEMS, 'o a e')}, ${inflectStems(EVENT_STEMS, 'o')},
    ${inflectStems(`${TASK_INFINITIVES} har pondr vendr`, 'é á emos')},
    envío|envía|envíe|envíame|envíeme|mándame|llámame|llámeme|avísame|escribo|escribe|pido|pide|pida|traigo|trae,
    compruebo|corrijo|comparto|subo|hago|vuelvo|vuelva|tome|evite|cierre|encargas`,
  taskSubject: 'yo, te, le, les, os, lo, me',
  stativeVerb:
    'ser, estar, tener, saber, ver, decir, entender, imaginar, creer, admitir, costar, gustar, llegar, durar',
  deadline: `hoy, mañana, lunes|martes|miércoles|jueves|viernes|sábado|domingo, esta tarde|noche|semana, próxima semana|reunión,
    próximo mes, semana|mes que viene, antes del, fin|finales de mes, ahora mismo, cuanto antes, al día,
    en|durante|cada un|una|${NUMBERS} hora|horas|días|semana|semanas|mes|meses`,
  nonFuture:
    'ayer, normalmente, siempre, a veces, desde, llamo por|porque|para, me llamo|pasa, le|que|qué pasa',
  immediacy: 'aquí, un segundo|momento',
  decision: `decidido, decidimos, decidió, acordado, acordamos, acordó, decisión es, hemos elegido|optado, elegimos, quedamos en|con,
    queda|está aprobado|aprobada, estamos de acuerdo en`,
  choice: `${inflectStems(CHOICE_STEMS, 'amos')}, mantenemos, posponemos,
    mejor ${inflectStems(TASK_STEMS, 'amos')}|vamos`,
  indecision: 'nada, nadie, ninguna decisión, por decidir, cuando hayamos',
  choiceVerb: `${inflectStems(`${CHOICE_STEMS} us lanz contrat`, 'ar')}, elegir, mantener, posponer, mover, seguir con`,
  directive: `hagamos, usemos, dejemos, mantengamos, aplacemos, cambiemos, movamos, vamos con,
    pues|entonces vamos a`,
  proposal:
    'podríamos, deberíamos, podemos, propongo, sugiero, recomiendo, y si, qué tal si, por qué no, habría que',
  groupPronoun: 'nosotros, nos, vamos, tenemos, hemos',
  requirement: 'tiene|tienen que ser|tener, debe|deben ser|tener, necesitamos',
  preference: 'queremos, es mejor',
  specification: 'será, serán, tendrá, tendrán, va|van a ser|tener',
  exclusion: 'no necesitamos, no vamos a',
  wish: 'gustaría, encantaría, quisiera, quiero, ojalá, sería genial|bonito|ideal, estaría bien|genial',
  reversal: `en vez|lugar de|del, en su lugar, al final, cambio de planes|plan, cambiado de idea|opinión, pensándolo bien|mejor, entonces mejor`,
  retraction: 'olvida|olvidemos|olvide el|la|los|las, olvídate de|del',
  replacement: 'en vez|lugar de|del',
  addition: 'también, además, otro, otra, más',
  cancellation: inflectStems('cancel anul descart', 'ar amos ado ada'),
  acknowledgement: 'sí, ok, bien, claro, exacto, bueno, por supuesto',
  agreement: `de acuerdo, buena idea, me|nos parece bien, vale, perfecto, trato hecho, adelante, hagámoslo, muy bien, genial, dale,
    sin problema, no hay problema`,
  refusal: 'no, no puedo|podemos, ahora no, mejor no',
  objection: `mala idea, demasiado|muy caro|cara|arriesgado, ni hablar, imposible, no es posible,
    no creo, no funcionará, no me parece, olvídalo, rechazado|rechazada|rechazó, no hace falta`,
  negation: 'no, nunca, tampoco',
  hedge:
    'quizá, quizás, tal vez, a lo mejor, probablemente, ojalá, por ejemplo',
  condition: 'si, a menos que, en caso de',
  deferral: `no sé|sabemos, no lo sé|sabemos, ni idea, buena pregunta, no estoy seguro|segura, ya veremos, nadie sabe, nadie lo sabe,
    que|a consultar|preguntar|comprobar|averiguar|mirar, no está claro, por confirmar|decidir, lo consulto|averiguo`,
  openIssue: `pregunta abierta, queda|sigue pendiente, falta decidir|saber, queda|está por decidir|ver, todavía|aún no sabemos,
    no hemos decidido, no está claro`,
  rhetorical:
    'quién sabe, quién lo diría, qué más da, a quién le importa, me explico, alguna pregunta|duda, alguna otra, algo más',
  polarQuestion:
    'hay, es, está, están, tenemos, necesitamos, sabemos, se puede',
  questionWord:
    'quién, quiénes, qué, cuándo, dónde, por qué, cómo, cuál, cuánto|cuánta|cuántos|cuántas',
  quantityQuestion: 'cuándo, cuánto|cuánta|cuántos|cuántas, qué hora|día',
  number: NUMBERS,
  smallTalk: `hola, buenos días, buenas tardes|noches, bienvenidos, gracias, adiós, hasta luego|pronto, nos vemos,
    cómo estás|está|estáis, buen día, eso es todo, me oyen|oís|escuchan, siéntese`,
  procedure:
    'diapositiva, siguiente punto|tema, pasemos, pasar al, empecemos, empezar, comenzar, mi pantalla, mostrar, explicar, hablar de|del, repetir, en fin, a ver',
  overview:
    'orden del día, objetivo, esta reunión, llamo por|porque|para, en resumen, el problema',
  continuation: 'porque, o, aunque, que',
  determiner:
    'el, la, los, las, un, una, del, al, nuestro, nuestra, su, mi, tu',
  personalPronoun: 'yo, tú, me, te, mi, usted',
  anaphor: 'eso, esto, ese, esa, él, ella, ellos, lo, me encargo|ocupo',
}

export const SPANISH_RULES: NoteRules = {
  normalizeWord: (key) => key.replace(ENCLITIC_PRONOUN, ' $1'),
  stopWords:
    parsePhrases(`a, ah, ahí, ahora, al, algo, alguien, antes, aquí, así, aún, bien, bueno, cada, claro, como, cómo, con, cosa,
    creo, cuál, cuando, cuándo, cuánto, de, del, desde, después, donde, dónde, e, el, él, ella, ellos, en, entonces, era, es, esa, ese, eso,
    esta, está, estamos, están, estar, este, esto, estoy, fue, ha, hace, hacer, hago, han, hasta, hay, he, hemos, la, las, le, les, lo, los,
    luego, más, me, menos, mi, mis, mismo, mucho, muy, nada, nadie, ni, no, nos, nosotros, nuestra, nuestro, o, ok, os, otra, otro, para,
    parece, pero, poco, podemos, por, porque, puede, puedes, puedo, pues, que, qué, quién, se, sé, sea, ser, será, si, sí, siempre, sin, sobre,
    solo, son, su, sus, también, tan, te, tenemos, tengo, tiene, todavía, todo, todos, tu, tú, u, un, una, uno, unos, usted, va, vale, vamos, ver, voy, y, ya, yo`),
  genericNouns: parsePhrases('algunos, muchos, cualquiera'),
  danglingWords: parsePhrases(
    'el, la, los, las, un, del, de, a, al, en, con, para, por, y, o, pero, que, porque, su, mi'
  ),
  // These verb forms include their subject.
  clauseOpeners: parsePhrases(
    'voy, vamos, hemos, tengo, tenemos, hay, puedo, podemos, podríamos, deberíamos'
  ),
  auxiliaries: parsePhrases('a, que, he, hemos, es, está'),
  coordinators: parsePhrases('y, pero, o, pues, entonces, bueno'),
  subordinators:
    parsePhrases(`si, cuando, porque, donde, como, aunque, mientras, qué, cuándo, cómo, dónde, creo,
    yo, no, ya, me, te, le, lo, la, nos, los, las, les`),
  repeatableWords: parsePhrases('uno, cero'),
  maxVerbDistance: 2,
  leadingMarkerPattern:
    /^(?:(?:pues|entonces|y(?! si )|pero|ok|ah|o sea|(?:bueno|bien|muy bien|vale|sí|no|claro|mira|mire|oye|a ver|este|en fin|perfecto|de acuerdo|hola|lo siento)(?=,)|bueno(?= pues)),?\s+)+/i,
  innerMarkerPattern:
    /, (?:o sea|pues|bueno|este|digamos|en plan|vamos|sabes|¿sabes\?)(?:,|(?=\.))/gi,
  clauseBoundaryPattern:
    /[,;] (?=(?:y|pero|entonces|así que) )|,? (?=y (?:luego|después|yo) )/g,
  questionOpeningPattern:
    /^(?:quién|quiénes|cuándo|dónde|cómo|cuál|cuánt[oa]s?|por qué) /,
  cues: CUES,
}
