import type { LanguageCode } from '@wayword/contract/languages';

const SERBO_CROATIAN =
  'sam nije nisam nisu li ću će neću ovo ovaj koj[aeiu] zašto mogu kao još nešto ništa možda molim zbog već može*';

/**
 * Common words and spellings that set a language apart from those that the
 * detectors take it for. A `*` stands for any letters, and `[ab]` for one of those.
 */
const TELLTALES: Partial<Record<LanguageCode, string>> = {
  af: "nie ek jy hy sy hulle julle baie vir sal asseblief dankie hierdie daardie hoekom sê 'n *lyk* *tyd wees moenie môre nuwe *tjie* dis hom sien soos dink oor kyk bly kry lewe mense almal hê vra saam regtig vrou miskien seker seun soek gou sonder vandag dalk watter mekaar skryf maklik agter vanaand moontlik moeilik skool dikwels besig gesê gesien gedoen gekom gekry gemaak *selfde",
  as: 'মই আপুনি',
  ba: 'менән өсөн',
  bg: 'съм е са ще това този тази какво къде като аз няма има от *ъ* *ата *ето *ият той тя много беше',
  cs: 'jsem jsi jsme jste jsou není co jak jako pro ještě já tady velmi kdo kter* když byl byla bylo nebo proč jen teď tohle být bych protože jestli všech* vím chci nechci taky nevím opravdu jít mít kdy jde nikdo nejs* nebyl* mluv* zítra líbí děk* něc* něk* *uji *ují',
  cy: "yn mae ydw ydych dw diolch gyda wedi ddim yr ble *'r *wydd*",
  da: 'hvad af efter noget nogen nogle meget lidt hende jer blev ud op ind mig sig hvornår gør *øj* *øb* *æk* *æl* *æn* ved sagde giver tage blive bliver blevet sige siger havde været fik gik brug taler måske hendes uden bog bogen uge ugen vand sådan stadig lige gøre tilbage vores tager undskyld laver lave altid kender vej* sidste arbejd* penge jeres endnu fandt bedste bruge* hedder fået pige* børn* næste søn rigtig* kvinde* håber hurtig* køre* spørg* gået dreng* nogensinde færdig sidder lide dage ude inde købe* læse* hjælp* sprog* *ighed*',
  eo: 'estas estis kaj kie kiel kio dankon bonvolu havas *ojn *ajn',
  ga: 'agus níl bhfuil raibh agat agam conas atá bhí anseo',
  gd: 'agus tha bheil tapadh leibh agam ciamar eil càite airson',
  gl: 'unha xa moito moitas grazas tamén teño hoxe cun coa dunha nunha cunha dun moi moita moitos máis miña* súa* túa* lle facer dixo xente xunt* traball* onte aínda *axe *axes',
  hi: 'है हैं हूँ था थी थे नहीं में मैं मुझे क्या यह वह और को से',
  hr: `${SERBO_CROATIAN} tko netko nitko što tjed* vlak* kruh* tisuć* točn* uopće kav* zrak* kolodvor* *dje* *[lmrv]ije[cdkmnpstšč]* *[mv]je* *[lpt]jet* prije sretan sretn* obitelj* kazališt* nogomet* glazb* sveučilišt* vidio htio želio volio živio *irati *bje* *htje* *tjel* *[cs]je[cćčdknl]* *tko također unatoč tijekom jučer sretni* siječ* veljač* ožuj* travnj* svibnj* lipnj* srpnj* kolovoz* rujn* listopad* prosinc* liječni* ljekarn* putovnic* zračn* juh[aeu] rajčic* naranč* otok* tvrtk* tvornic* računal* povijes* znanost* uvjet* sustav* vlastit* iznimno doista oprostite španjol* talijan* kemij* kuha* *irala ljet* ured* gumb* točk* opć*`,
  ht: 'mwen yon pou kote tanpri mèsi bezwen kijan avèk anpil',
  id: 'bisa karena bahwa uang* mobil mobilnya kamar* kantor* mau kapan kemarin besok nggak *butuh* *coba sore sepeda stasiun toko *beda *pikir* *bicara* setelah punya apakah bisakah pria teman* banget gak aja kalian sehat inggris sepatu istri* nomor delapan senin *ngerti paham ingin seharusnya tentang sekali adalah gue sih udah saja bisa* coba* men[cg]oba kabar paman bibi pacar* kakek cowok cewek kulkas televisi telepon ponsel bioskop bandara taksi celana kaus sendok obat* dokter* polisi tentara universitas kualitas prancis jepang spanyol eropa agustus maret kamis jumat siang menit menyenangkan lelah khawatir kuatir resmi perusahaan bahkan seorangpun siapapun apapun dimana disini kemana sangatlah terserah permisi silahkan koran sebaiknya terjadi terlihat rusak jawaban kayaknya sepertinya tampaknya',
  jv: 'iki iku arep kowe kula ngendi matur nuwun wis karo menyang',
  kk: 'және қайда емес үшін бұл',
  ku: 'ji û spas çawa derê nîne wî wê ew bû hene heye gelek *xw* di*im',
  ky: 'жана кайда эмес үчүн менен рахмат жок кандай канча',
  lb: 'ech wou wéi gëtt gelift moien hunn vun *ëss* *éi[ecfn]*',
  mg: 'ny aho ianao misaotra azafady aiza izy tsy ary manao ahoana',
  mk: 'каде сум сакам многу благодарам колку ќе ова тоа таа тој тие зошто нешто дека ги од кој која јас',
  mn: 'байна вэ бэ хаана баярлалаа юу энэ сайн уу *ээ* *гүй',
  mr: 'आहे* नाही* मी मला तुला आणि काय त्या* माझ* तुझ* आम्ही तुम्ही *ळ* *च्या ती ते तू हा हे मध्ये आहोत आहात आहेस नको कुठे कोण* तिच* तिला आपण इथे *तोय *तेय *ायला *ायच* *लं *चं *ल[ाीे]त नव्हत* केल* खूप',
  ms: 'kerana bahawa wang bilik* pejabat sahaja mahu awak esok cuba petang basikal stesen kedai tandas *beza* *fikir* *cakap* sila boleh hendak nak ialah mesti tiada perkara lelaki budak kanak kereta kawan sebab semasa selepas sentiasa sesiapa faham* semalam mempunyai cikgu bapa* emak isteri* inggeris kasut seluar wayang filem muzik akhbar bandar teksi nombor lapan isnin *sihat* sedap seronok bimbang amat adakah bolehkah bilakah sikit betul *jumpa khabar pakcik makcik datuk televisyen pawagam sudu ubat* tentera universiti perancis jepun sepanyol eropah ogos julai disember khamis jumaat ahad minit penat risau rasmi syarikat kerusi tuala percuma tingkap lori jawapan soalan rosak berlaku nampak* patut sepatutnya kena pula dah jom macam tengok bagitahu memandu berehat rehat cuti mesyuarat maklumat kakitangan pelancong* melawat sukar gembira comel hairan jiran usah tersangat sesetengah kesemua manakah apabila daripada supaya sekiranya encik puan cik menyeronokkan kejap sekejap',
  ne: 'छ छन् छु छैन हुन्छ मलाई तपाईं* मेरो कति पनि थियो *हरू* *नुहोस्',
  nl: 'ik niet een zijn heb* heeft voor naar ze zo jij hij wij zij mij mijn geen wordt deze *ij[dfgklnst]* werd waren kun kunt zou zal hem uw *ieuw* *ouw* jullie bij gaat moeten kunnen misschien niets zien komt mensen zeg* zich zeker zonder zelf* bedankt alsjeblieft alstublieft iedereen elkaar vandaag leuk beetje',
  nn: 'eg ikkje kva korleis kvifor frå mykje noko eit berre kjem kven nokon nokre sjå vere vore gjere veit saman heime difor meg deg seg av *sjon* *[gk]j[øe]*',
  no: 'hva av etter noe noen mye litt meg deg seg dere ble ut opp inn oss å nå *øy* *[gk]j[øe]* gir gi bli blir blitt sier hadde vært fikk gikk trenger snakker liker kanskje hennes henne uten bok* uke* vann sånn veldig fortsatt *sjon* *kk vet nei hei tilbake aldri enn unnskyld finne* akkurat kveld* hjelp* lenge lenger snill siste vei veien penger pengene venn* tatt annet annen våre neste betyr håper dager tenk* ennå enda ganger gutt* nesten jobbe* hverandre ferdig hyggelig begyn* vanskelig spør spørre spørsmål* jent[ae] kvinne* bruke* mellom åpne* fremdeles *ighet* lese leser språk*',
  ps: 'زه دی',
  ru: 'что это он она они как меня мне был* есть очень нет его *ться',
  sa: 'अस्ति कुत्र च *ः *म्',
  sk: 'sme ste sú sa ako čo prečo ešte *ť veľmi mňa kto ktor* keď bol bola bolo alebo pre môj* áno ak ťa nie[čk]* aj všet* vie[mš] neviem možno chcem nechcem ďakujem naozaj pretože preto viac poď* keby tiež iba deň mohol chcel* kedy ak[ýáéú] deti tieto túto táto zajtra hovor[ií]* páči dúfam nebol* potrebuj* rokov veľa *ujú *ajú',
  sl: 'kaj kje zakaj lahko tudi zelo nisem sem prosim ampak kot če bom boš bomo bodo še jaz vse vsi vsak* nekaj tukaj zdaj ker kdo kdaj več vedno nikoli zaradi brez imel* všeč danes jutri tega vem veš gre grem* moj[eo]ga',
  so: 'waa waxa* iyo fadlan mahadsanid xaggee maxaa tahay ayaa',
  sr: `${SERBO_CROATIAN} šta gde ovde vreme lep[aeiou] uvek neko niko hleb* hiljad* tačn* uopšte ceo dete dec[aeu] čovek* mest[aou] dve posle *[aeij]ć[ue]š *gde sneg* mlek* mesec* nedelj* pesm* reč* rek[ae] svet[au]? cve[tć]* devoj* ume[mš]? razume* ose[ćt]* pobe[dg]* sledeć* poslednj* sme[jš]* ne[dv]e* h?te[ol][ai]? vide[ot]i? vole[ol]* žele[ol]* žive[ol]* srećn* srećan kaf[aeu] porodic* pozorišt* bioskop* fudbal* *[aei]ćemo *[aei]ćete *[aei]će veruj* verova* dešava* desilo izvini* takođe juče uprkos tokom deo uradi* vozom vazduh* ostrv* fabri[kc]* računar* istorij* uslov* lekar* apotek* pasoš* bašt* kašik* sup[aeu] paradajz* komšij* evrop* špansk* italijansk* hemij* kuva* tačk* opšt* sopstven* bezbed* *ovati *ovao *iše[mš] ver[aeu] ded[aeu] lek lekov* cen[aeu] cel[aeiou] bel[aeiou] len[aji]* promen* menja* seća* sed[ei]* peva* beži* pobeg* reš[aei]* uspe[ho]* predsedni* ponedelj* nema[čc]k* savet* vetar smeš* vredn* odel* najlepš* lepš*`,
  su: 'abdi anjeun teu jeung nuhun kumaha naon ieu sareng henteu sabaraha',
  sw: 'kwa* wapi sana asante tafadhali nini hapa katika habari gani mimi wewe sasa *kuwa hii yangu yako yake mw[aei]* nina* nime* nili* nita* ali*a ame*a ana*a una*a tuna*a ni[kmnw][aeiuw]*a si[jkwt][aeiu]*[ai] ha[kjtw][aeiu]*[aei] wa[nlm][aie]*a tu[lmt][aie]*a u[lmt][aie]*a ata*a ina*a ime*a ku*[dkmstz]a kuna yeye sisi wao lakini kama kila bado kesho ndi[oy]* hapana mtu watu mtoto watoto nyumba* chakula maji rafiki mzuri nzuri vizuri kidogo *angu hiyo hiki huyu nani lini',
  tg: 'аст куҷо* шумо ташаккур барои',
  tk: 'nirede bilen üçin näme sagbol *ý[aäeoöuü]*',
  tt: 'белән өчен һәм рәхмәт түгел кайда зинһар',
  uk: 'що це він вона вони як мені був дуже ти ми ви *ння *ати *ити *ють',
  uz: "qayer* rahmat iltimos uchun bilan emas qancha kerak yaxshi juda mening sizning uning qanday nima lekin *yap[mst]* *moq* *o'[lqrz]* *g'[aio]*",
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
