/**
 * Model-written. An entry is "GeoNames name: name shown, other names that search takes", and
 * entries end at a semicolon or a line's end. Only scripts/cities reads this.
 */
export const TAMIL_NADU_TOWNS = `
Chennai: சென்னை, மெட்ராஸ், மதராஸ், Madras
Coimbatore: கோயம்புத்தூர், கோவை, கோயமுத்தூர், Kovai
Tirunelveli: திருநெல்வேலி, நெல்லை, Nellai, Tinnevelly, பாளையங்கோட்டை, Palayamkottai
Tiruchirappalli: திருச்சிராப்பள்ளி, திருச்சி, Trichy, Tiruchi, Tiruchy, Trichinopoly
Puducherry: புதுச்சேரி, புதுவை, பாண்டிச்சேரி, பாண்டி, Pondicherry, Pondy, Puduvai
Thoothukudi: தூத்துக்குடி, Tuticorin; Thanjavur: தஞ்சாவூர், தஞ்சை, Tanjore, Thanjai
Ooty: உதகமண்டலம், ஊட்டி, உதகை, Udhagamandalam, Ootacamund
Kanchipuram: காஞ்சிபுரம், காஞ்சி, Kanchi, Conjeevaram; Kumbakonam: கும்பகோணம், குடந்தை, Kudanthai
Nagapattinam: நாகப்பட்டினம், நாகை, Nagai; Mayiladuthurai: மயிலாடுதுறை, மாயவரம், Mayavaram, Mayuram
Ramanathapuram: இராமநாதபுரம், ராமநாதபுரம், ராம்நாடு, Ramnad; Rameswaram: இராமேஸ்வரம், ராமேஸ்வரம்
Kanniyakumari: கன்னியாகுமரி, குமரி, Kanyakumari, Cape Comorin
Kallakurichi: கள்ளக்குறிச்சி; Teni: தேனி, Theni; Ambattur: அம்பத்தூர்; Avadi: ஆவடி
Ranipet: இராணிப்பேட்டை, ராணிப்பேட்டை; Tiruvottiyur: திருவொற்றியூர்; Hosur: ஓசூர், ஒசூர்
Kumarapalayam: குமாரபாளையம், Komarapalayam; Karaikkudi: காரைக்குடி, Karaikudi
Pallavaram: பல்லாவரம்; Alandur: ஆலந்தூர்; Rajapalayam: இராஜபாளையம், ராஜபாளையம்
Pudukkottai: புதுக்கோட்டை, புதுகை; Villupuram: விழுப்புரம், Viluppuram; Gudiyatham: குடியாத்தம்
Valparai: வால்பாறை; Paramagudi: பரமக்குடி, Paramakudi; Aruppukkottai: அருப்புக்கோட்டை
Karaikal: காரைக்கால்; Arakkonam: அரக்கோணம்; Kadayanallur: கடையநல்லூர்
Bodinayakkanur: போடிநாயக்கனூர், போடி, Bodi; Srivilliputhur: ஸ்ரீவில்லிபுத்தூர்
Virudunagar: விருதுநகர், Virudhunagar; Tindivanam: திண்டிவனம்; Krishnagiri: கிருஷ்ணகிரி
Dharmapuri: தருமபுரி; Chengalpattu: செங்கல்பட்டு, Chingleput; Thenkasi: தென்காசி, Tenkasi
Arni: ஆரணி, Arani; Puliyangudi: புளியங்குடி; Vriddhachalam: விருத்தாசலம், Virudhachalam
Cumbum: கம்பம், Kambam; Udumalaippettai: உடுமலைப்பேட்டை, உடுமலை, Udumalpet
Gobichettipalayam: கோபிச்செட்டிப்பாளையம், கோபி, Gobi; Mettur: மேட்டூர்; Panruti: பண்ருட்டி
Namakkal: நாமக்கல்; Tiruttangal: திருத்தங்கல்; Arcot: ஆற்காடு; Idappadi: எடப்பாடி, Edappadi
Rasipuram: இராசிபுரம், ராசிபுரம்; Poonamalle: பூந்தமல்லி, பூவிருந்தவல்லி, Poonamallee
Gudalur: கூடலூர்; Nellikkuppam: நெல்லிக்குப்பம்; Saint Thomas Mount: பரங்கிமலை
Peranampattu: பேரணாம்பட்டு, Pernambut; Tirupparangunram: திருப்பரங்குன்றம்
Devakottai: தேவகோட்டை; Jalarpet: ஜோலார்பேட்டை, Jolarpet; Periyakulam: பெரியகுளம்
Thiruthani: திருத்தணி; Bhavani: பவானி; Chinnamanur: சின்னமனூர்; Manapparai: மணப்பாறை
Cheyyar: செய்யாறு; Kayalpattinam: காயல்பட்டினம்; Arantangi: அறந்தாங்கி
Kodaikanal: கொடைக்கானல், Kodai; Kattivakkam: கத்திவாக்கம், எண்ணூர், Ennore
Sathyamangalam: சத்தியமங்கலம்; Melur: மேலூர்; Sirkazhi: சீர்காழி; Vedaraniyam: வேதாரண்யம்
Jayamkondacholapuram: ஜெயங்கொண்டம், Jayankondam; Turaiyur: துறையூர்; Palladam: பல்லடம்
Sattur: சாத்தூர்; Vandavasi: வந்தவாசி; Kangayam: காங்கேயம்; Singanallur: சிங்காநல்லூர்
Guduvancheri: கூடுவாஞ்சேரி; Usilampatti: உசிலம்பட்டி; Perungudi: பெருங்குடி
Walajapet: வாலாஜாபேட்டை; Musiri: முசிறி; Tiruchchendur: திருச்செந்தூர், Tiruchendur
Madurantakam: மதுராந்தகம்; Madukkarai: மதுக்கரை; Ariyalur: அரியலூர்; Surandai: சுரண்டை
Sholinghur: சோளிங்கர்; Alangulam: ஆலங்குளம்; Tirukkoyilur: திருக்கோவிலூர்
Adirampattinam: அதிராம்பட்டினம்; Kalakkadu: களக்காடு; Kulittalai: குளித்தலை; Polur: போளூர்
Sulur: சூலூர்; Kallidaikurichi: கல்லிடைக்குறிச்சி; Arumuganeri: ஆறுமுகநேரி
Paramathi Velur: பரமத்தி வேலூர்; Vadakku Valliyur: வள்ளியூர்; Minjur: மீஞ்சூர்
Andippatti: ஆண்டிப்பட்டி; Avinashi: அவிநாசி; Uttiramerur: உத்திரமேரூர்; Ayakudi: ஆயக்குடி
Gingee: செஞ்சி, Senji; Lalgudi: லால்குடி; Tharangambadi: தரங்கம்பாடி, Tranquebar
Padmanabhapuram: பத்மநாபபுரம், தக்கலை, Thuckalay; Mahabalipuram: மாமல்லபுரம், மகாபலிபுரம்
Tirupattur: திருப்பத்தூர், Tirupathur; Srirangam: ஸ்ரீரங்கம், திருவரங்கம்; Yanam: ஏனாம்; Mahe: மாஹே
Yercaud: ஏற்காடு; Visharam: மேல்விஷாரம், Melvisharam; Viralimalai: விராலிமலை
Villianur: வில்லியனூர்; Vikramasingapuram: விக்கிரமசிங்கபுரம்; Vellakkovil: வெள்ளக்கோவில்
Vaithisvarankoil: வைத்தீஸ்வரன்கோவில்; Vadipatti: வாடிப்பட்டி; Uttangarai: ஊத்தங்கரை
Tudiyalur: துடியலூர்; Tittagudi: திட்டக்குடி; Thiruthuraipoondi: திருத்துறைப்பூண்டி
Tirupporur: திருப்போரூர்; Tirumangalam: திருமங்கலம்; Tirukkalikkunram: திருக்கழுக்குன்றம்
Shenkottai: செங்கோட்டை; Sankarankovil: சங்கரன்கோவில்; Samayapuram: சமயபுரம்; Pugalur: புகழூர்
Panakkudi: பணகுடி; Pamban: பாம்பன்; Orathanadu: ஒரத்தநாடு; Nazareth: நாசரேத்; Natham: நத்தம்
Muthupet: முத்துப்பேட்டை; Mudukulathur: முதுகுளத்தூர்; Ulundurpet: உளுந்தூர்பேட்டை
Karumattampatti: கருமத்தம்பட்டி; Ilaiyankudi: இளையான்குடி; Covelong: கோவளம்; Coonoor: குன்னூர்
Sholavandan: சோழவந்தான்; Cheranmahadevi: சேரன்மகாதேவி; Aramboli: ஆரல்வாய்மொழி
Allinagaram: அல்லிநகரம்; Madhavaram: மாதவரம்; Maduravoyal: மதுரவாயல்; Ullagaram: உள்ளகரம்
Virugambakkam: விருகம்பாக்கம்; Nerkunram: நெற்குன்றம்; Sholinganallur: சோழிங்கநல்லூர்
Perunkalattu: பெருங்களத்தூர், Perungalathur; Thiruverkadu: திருவேற்காடு
Pallipalayam: பள்ளிபாளையம்; Parangipettai: பரங்கிப்பேட்டை, Porto Novo; Sankagiri: சங்ககிரி
Kattumannarkoil: காட்டுமன்னார்கோவில்; Oddanchathiram: ஒட்டன்சத்திரம்; Pammal: பம்மல்
Anakaputhur: அனகாபுத்தூர்; Valasaravakkam: வளசரவாக்கம்; Meenambakkam: மீனம்பாக்கம்
Pallikaranai: பள்ளிக்கரணை; Yelagiri: ஏலகிரி; Chinnalapatti: சின்னாளப்பட்டி
Marthandam: மார்த்தாண்டம்; Vadavalli: வடவள்ளி; Kurichchi: குறிச்சி; Kuniyamuttur: குனியமுத்தூர்
Kalappatti: காளப்பட்டி; Srvanampatti: சரவணம்பட்டி, Saravanampatti; Velampalaiyam: வேலம்பாளையம்
Tirumuruganpundi: திருமுருகன்பூண்டி; Virappanchathiram: வீரப்பன்சத்திரம்; Surampatti: சூரம்பட்டி
Periya Semur: பெரியசேமூர்; Idangansalai: இடங்கணசாலை; Tandoni: தாந்தோணி; Tuvagudi: துவாக்குடி
Tiruverumbur: திருவெறும்பூர்; Avaniyapuram: அவனியாபுரம்; Anaiyur: ஆனையூர்; Vilangudi: விளாங்குடி
Kottaikuppam: கோட்டக்குப்பம்; Ariyankuppam: அரியாங்குப்பம்; Darasuram: தாராசுரம்
Tirunageswaram: திருநாகேஸ்வரம்; Vazhapadi: வாழப்பாடி; Puzhal: புழல்; Ramapuram: ராமாபுரம்
Kollancode: கொல்லங்கோடு; Maraimalainagar: மறைமலைநகர்; Mappilaiurani: மாப்பிள்ளையூரணி
Milavittan: மீளவிட்டான்; Allapuram: அல்லாபுரம்; Sriperumbudur: ஸ்ரீபெரும்புதூர்
Perundurai: பெருந்துறை; Harur: அரூர்; Omalur: ஓமலூர்; Colachel: குளச்சல்; Kuzhithurai: குழித்துறை
Chinna Salem: சின்னசேலம்; Vattalkundu: வத்தலகுண்டு, Batlagundu; Uthukkottai: ஊத்துக்கோட்டை
Tiruppattur: திருப்பத்தூர்; Katpadi: காட்பாடி; Vandalur: வண்டலூர்; Madipakkam: மடிப்பாக்கம்
Tiruvaiyaru: திருவையாறு; Gummidipundi: கும்மிடிப்பூண்டி; Kundrathur: குன்றத்தூர்; Mangadu: மாங்காடு
`;
