import type { LanguageCode } from '@wayword/contract/languages';

const SERBO_CROATIAN = 'sam nije nisam li ću ovo koj[aeiu] zašto mogu';

/**
 * Common words and spellings that set a language apart from those that the
 * detectors take it for. A `*` stands for any letters, and `[ab]` for one of those.
 */
const TELLTALES: Partial<Record<LanguageCode, string>> = {
  af: "nie ek jy hy sy hulle julle baie vir sal asseblief dankie hierdie daardie hoekom sê 'n *lyk* *tyd wees moenie môre nuwe *tjie*",
  as: 'মই আপুনি',
  ba: 'менән өсөн',
  bg: 'съм е са ще това този тази какво къде като аз няма има от *ъ* *ата *ето *ият той тя много беше',
  cs: 'jsem jsi jsme jste jsou není co jak jako pro ještě já tady velmi kdo kter* když byl byla bylo nebo proč',
  cy: "yn mae ydw ydych dw diolch gyda wedi ddim yr ble *'r *wydd*",
  da: 'hvad af efter noget nogen nogle meget lidt hende jer blev ud op ind mig sig hvornår gør *øj* *øb* *æk* *æl* *æn* ved sagde giver tage blive bliver blevet sige siger havde været fik gik brug taler måske hendes uden bog bogen uge ugen vand sådan stadig',
  eo: 'estas estis kaj kie kiel kio dankon bonvolu havas *ojn *ajn',
  ga: 'agus níl bhfuil raibh agat agam conas atá bhí anseo',
  gd: 'agus tha bheil tapadh leibh agam ciamar eil càite airson',
  gl: 'unha xa moito moitas grazas tamén teño hoxe cun coa dunha nunha',
  hi: 'है हैं हूँ था थी थे नहीं में मैं मुझे क्या यह वह और को से',
  hr: `${SERBO_CROATIAN} tko netko nitko što tjed* vlak* kruh* tisuć* točn* uopće kav* zrak* kolodvor* *dje* *[lmrv]ije[cdkmnpstšč]* *[mv]je* *[lpt]jet* prije sretan sretn* obitelj* kazališt* nogomet* glazb* sveučilišt* vidio htio želio volio živio *irati *bje*`,
  ht: 'mwen yon pou kote tanpri mèsi bezwen kijan avèk anpil',
  id: 'bisa karena bahwa uang* mobil mobilnya kamar* kantor* mau kapan kemarin besok nggak *butuh* *coba sore sepeda stasiun toko *beda *pikir* *bicara* setelah punya apakah bisakah pria teman* banget gak aja kalian sehat inggris sepatu istri* nomor delapan senin *ngerti paham ingin seharusnya tentang sekali adalah',
  jv: 'iki iku arep kowe kula ngendi matur nuwun wis karo menyang',
  kk: 'және қайда емес үшін бұл',
  ku: 'ji û spas çawa derê nîne *xw* di*im',
  ky: 'жана кайда эмес үчүн менен рахмат жок кандай канча',
  lb: 'ech wou wéi gëtt gelift moien hunn vun *ëss* *éi[ecfn]*',
  mg: 'ny aho ianao misaotra azafady aiza izy tsy ary manao ahoana',
  mk: 'каде сум сакам многу благодарам колку ќе',
  mn: 'байна вэ бэ хаана баярлалаа юу энэ сайн уу *ээ* *гүй',
  mr: 'आहे* नाही* मी मला तुला आणि काय त्या* माझ* तुझ* आम्ही तुम्ही *ळ* *च्या ती ते तू हा हे मध्ये आहोत आहात आहेस नको कुठे कोण* तिच* तिला आपण इथे *तोय *तेय *ायला *ायच* *लं *चं *ल[ाीे]त नव्हत* केल* खूप',
  ms: 'kerana bahawa wang bilik* pejabat sahaja mahu awak esok cuba petang basikal stesen kedai tandas *beza* *fikir* *cakap* sila boleh hendak nak ialah mesti tiada perkara lelaki budak kanak kereta kawan sebab semasa selepas sentiasa sesiapa faham* semalam mempunyai cikgu bapa* emak isteri* inggeris kasut seluar wayang filem muzik akhbar bandar teksi nombor lapan isnin *sihat* sedap seronok bimbang amat adakah bolehkah bilakah sikit betul *jumpa',
  ne: 'छ छन् छु छैन हुन्छ मलाई तपाईं* मेरो कति पनि थियो *हरू* *नुहोस्',
  nl: 'ik niet een zijn heb* heeft voor naar ze zo jij hij wij zij mij mijn geen wordt deze *ij[dfgklnst]* werd waren kun kunt zou zal hem uw *ieuw* *ouw*',
  nn: 'eg ikkje kva korleis kvifor frå mykje noko eit berre kjem meg deg seg av *sjon* *[gk]j[øe]*',
  no: 'hva av etter noe noen mye litt meg deg seg dere ble ut opp inn oss å nå *øy* *[gk]j[øe]* gir gi bli blir blitt sier hadde vært fikk gikk trenger snakker liker kanskje hennes henne uten bok* uke* vann sånn veldig fortsatt *sjon* *kk vet',
  ps: 'زه دی',
  ru: 'что это он она они как меня мне был* есть очень нет его *ться',
  sa: 'अस्ति कुत्र च *ः *म्',
  sk: 'sme ste sú sa ako čo prečo ešte *ť veľmi mňa kto ktor* keď bol bola bolo alebo pre môj*',
  sl: 'kaj kje zakaj lahko tudi zelo nisem sem prosim ampak kot',
  so: 'waa waxa* iyo fadlan mahadsanid xaggee maxaa tahay ayaa',
  sr: `${SERBO_CROATIAN} šta gde ovde vreme lep[aeiou] uvek neko niko hleb* hiljad* tačn* uopšte ceo dete dec[aeu] čovek* mest[aou] dve posle *[aeij]ć[ue]š *gde sneg* mlek* mesec* nedelj* pesm* reč* rek[ae] svet[au]? cve[tć]* devoj* ume[mš]? razume* ose[ćt]* pobe[dg]* sledeć* poslednj* sme[jš]* ne[dv]e* h?te[ol][ai]? vide[ot]i? vole[ol]* žele[ol]* žive[ol]* srećn* srećan kaf[aeu] porodic* pozorišt* bioskop* fudbal* *[aei]ćemo *[aei]ćete *[aei]će veruj* verova*`,
  su: 'abdi anjeun teu jeung nuhun kumaha naon ieu sareng henteu sabaraha',
  sw: 'kwa* wapi sana asante tafadhali nini hapa katika habari gani mimi wewe sasa *kuwa hii yangu yako yake mw[aei]* nina* nime* nili* nita* ali*a ame*a ana*a una*a tuna*a',
  tg: 'аст куҷо* шумо ташаккур барои',
  tk: 'nirede bilen üçin näme sagbol *ý[aäeoöuü]*',
  tt: 'белән өчен һәм рәхмәт түгел кайда зинһар',
  uk: 'що це він вона вони як мені був дуже ти ми ви *ння *ати *ити *ють',
  uz: "qayer* rahmat iltimos uchun bilan emas qancha kerak yaxshi *o'[lqrz]* *g'[aio]*",
  yi: 'איז ניט נישט און דער *אַ* *אָ* *פֿ* *[װײ]*',
};

const PATTERNS = new Map(
  Object.entries(TELLTALES).map(([lang, list]) => [
    lang,
    new RegExp(`^(?:${list.replaceAll(' ', '|').replaceAll('*', '.*')})$`),
  ]),
);

/** Counts the different words of a lower-case text that are a language's telltales. */
export function countTelltales(text: string) {
  const words = [
    ...new Set(text.replace(/[’‘ʻ]/g, "'").match(/[\p{L}\p{M}']+/gu)),
  ];
  return (lang: LanguageCode) =>
    words.filter(word => PATTERNS.get(lang)?.test(word)).length;
}
