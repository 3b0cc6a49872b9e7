/** Model-written, by country, in the form of place-names-tamil-nadu.ts. */
export const WORLD_TOWNS: Record<string, string> = {
  LK: `
    Jaffna: யாழ்ப்பாணம், யாழ், Yalpanam; Trincomalee: திருகோணமலை, திருமலை, Trinco
    Batticaloa: மட்டக்களப்பு, Batti; Mannar: மன்னார்; Mullaittivu: முல்லைத்தீவு, Mullaitivu
    Pottuvil: பொத்துவில்; Vakarai: வாகரை; Keppapularu: கேப்பாப்புலவு; Chilaw: சிலாபம்
    Valvedditturai: வல்வெட்டித்துறை, Valvettithurai, VVT; Kalutara: களுத்துறை; Beruwala: பேருவளை
    Hambantota: அம்பாந்தோட்டை; Haputale: அப்புத்தளை; Monaragala: மொனராகலை; Maharagama: மகரகம
    Katunayaka: கட்டுநாயக்க; Minuwangoda: மினுவாங்கொடை; Weligama: வெலிகமை; Tangalle: தங்காலை
    Dehiwala-Mount Lavinia: தெகிவளை-கல்கிசை, Mount Lavinia; Sigiriya: சிகிரியா
    Chavakachcheri: சாவகச்சேரி; Kankesanturai: காங்கேசன்துறை, KKS; Chunnakam: சுன்னாகம்
    Kayts: ஊர்காவற்றுறை; Kattankudy: காத்தான்குடி; Akkaraipattu: அக்கரைப்பற்று; Mutur: மூதூர்
    Kinniya: கிண்ணியா; Valaichchenai: வாழைச்சேனை; Nawalapitiya: நாவலப்பிட்டி
    Bandarawela: பண்டாரவளை; Padaviya Divisional Secretariat: பதவியா, Padaviya`,
  IN: `
    Mumbai: மும்பை, பம்பாய், Bombay; Delhi: டெல்லி, தில்லி; New Delhi: புது டெல்லி, புது தில்லி
    Bengaluru: பெங்களூரு, பெங்களூர், Bangalore; Kolkata: கொல்கத்தா, கல்கத்தா, Calcutta
    Surat: சூரத்; Jaipur: ஜெய்ப்பூர்; Lucknow: லக்னோ; Indore: இந்தூர்; Rajkot: ராஜ்கோட்
    Najafgarh: நஜஃப்கர்; Jamshedpur: ஜாம்ஷெட்பூர்; Gorakhpur: கோரக்பூர்; Pimpri: பிம்ப்ரி
    Kalyan: கல்யாண்; Thane: தானே; Faridabad: பரிதாபாத்; Ghaziabad: காசியாபாத்; Dhanbad: தன்பாத்
    Dombivli: டோம்பிவிலி; Varanasi: வாரணாசி, காசி, Kasi; Amritsar: அமிர்தசரஸ்; Haora: ஹவுரா, Howrah
    Allahabad: பிரயாக்ராஜ், அலகாபாத், Prayagraj; Aurangabad: ஔரங்காபாத்; Shivaji Nagar: சிவாஜி நகர்
    Solapur: சோலாப்பூர்; Srinagar: ஸ்ரீநகர்; Jodhpur: ஜோத்பூர்; Gwalior: குவாலியர்
    Vijayawada: விஜயவாடா; Mysore: மைசூரு, மைசூர், Mysuru; Hubli: ஹூப்ளி; Raipur: ராய்ப்பூர்
    Bhubaneshwar: புவனேஸ்வர்; Cochin: கொச்சி, Kochi, எர்ணாகுளம், Ernakulam; Tirupati: திருப்பதி
    Chittoor: சித்தூர்; Nellore: நெல்லூர்; Palakkad: பாலக்காடு; Kozhikode: கோழிக்கோடு, Calicut
    Thrissur: திருச்சூர்; Kollam: கொல்லம்; Munnar: மூணாறு; Mangalore: மங்களூரு; Noida: நொய்டா
    Jammu: ஜம்மு; Haridwar: ஹரித்வார்; Shimoga: சிவமொக்கா; Jalgaon: ஜல்காவ்; Shillong: ஷில்லாங்
    Gurgaon: குருகிராம், Gurugram; Port Blair: போர்ட் பிளேர்; Panjim: பனாஜி, கோவா, Goa`,
  MY: `
    Kuala Lumpur: கோலாலம்பூர், KL; Petaling Jaya: பெட்டாலிங் ஜெயா; Shah Alam: ஷா ஆலம்
    Kampung Baru Subang: கம்போங் பாரு சுபாங்; Subang Jaya: சுபாங் ஜெயா; Malacca: மலாக்கா, Melaka
    George Town: ஜார்ஜ் டவுன், பினாங்கு, Penang; Seremban: சிரம்பான்; Taiping: தைப்பிங்
    Sungai Petani: சுங்கை பட்டாணி; Butterworth: பட்டர்வொர்த்; Kuching: கூச்சிங்`,
  SG: `
    Singapore: சிங்கப்பூர், சிங்கை; Woodlands: உட்லண்ட்ஸ்; Geylang: கேலாங்
    Queenstown Estate: குவீன்ஸ்டவுன்; Marine Parade: மரீன் பரேட்`,
  GB: `
    London: லண்டன், இலண்டன்; Birmingham: பர்மிங்காம்; Sheffield: ஷெஃபீல்டு; Leeds: லீட்ஸ்
    Bristol: பிரிஸ்டல்; Leicester: லெஸ்டர்; Coventry: கவென்ட்ரி; Croydon: குரோய்டன்
    Harrow: ஹரோ; Wembley: வெம்ப்லி; East Ham: ஈஸ்ட் ஹாம்; Ilford: இல்ஃபோர்ட்
    Milton Keynes: மில்டன் கீன்ஸ்; Oxford: ஆக்ஸ்போர்டு; Huddersfield: ஹடர்ஸ்ஃபீல்டு`,
  US: `
    New York City: நியூயார்க், நியூயோர்க், New York, NYC; Los Angeles: லாஸ் ஏஞ்சலஸ், LA
    Brooklyn: புரூக்ளின்; Houston: ஹூஸ்டன்; Queens: குயின்ஸ்; Dallas: டல்லாஸ்; Edison: எடிசன்
    San Jose: சான் ஹோசே; San Francisco: சான் பிரான்சிஸ்கோ; Fremont: ஃப்ரீமாண்ட்; Seattle: சியாட்டில்
    Washington: வாஷிங்டன், Washington DC; Boston: பாஸ்டன்; Atlanta: அட்லாண்டா; Detroit: டெட்ராய்ட்
    Fort Worth: ஃபோர்ட் வொர்த்; Springfield: ஸ்பிரிங்ஃபீல்ட்; Trenton: ட்ரென்டன்; Gastonia: காஸ்டோனியா
    Jersey City: ஜெர்சி சிட்டி; Denver: டென்வர்; San Antonio: சான் அன்டோனியோ`,
  CA: `
    Toronto: டொராண்டோ, ரொறன்ரோ, டொரண்டோ; Montreal: மாண்ட்ரியல், மொன்றியல்; Markham: மார்க்கம்
    Scarborough: ஸ்கார்பரோ, ஸ்காபரோ; Mississauga: மிசிசாகா; Hamilton: ஹாமில்டன்
    London: லண்டன், இலண்டன்; Ajax: ஏஜாக்ஸ்`,
  AU: `Melbourne: மெல்போர்ன், மெல்பேர்ண்; Perth: பெர்த்; Adelaide: அடிலெய்டு; Canberra: கான்பெரா`,
  NZ: `
    Auckland: ஆக்லாந்து; Christchurch: கிறைஸ்ட்சர்ச்; Manukau City: மனுகாவ்
    North Shore: நார்த் ஷோர்; Hamilton: ஹாமில்டன்`,
  AE: `
    Dubai: துபாய்; Sharjah: ஷார்ஜா; Ajman City: அஜ்மான்; Ras Al Khaimah City: ராஸ் அல் கைமா`,
  SA: `Mecca: மக்கா, Makkah; Dammam: தம்மாம்; Sultanah: சுல்தானா`,
  QA: `
    Doha: தோஹா, கத்தார், Qatar; Ar Rayyan: அல் ரய்யான், Al Rayyan; Umm Salal Muhammad: உம் சலால்
    Al Wakrah: அல் வக்ரா; Al Khawr: அல் கோர், Al Khor`,
  KW: `
    Kuwait City: குவைத்; Al Ahmadi: அஹ்மதி; Hawalli: ஹவல்லி; As Salimiyah: சால்மியா, Salmiya
    Sabah as Salim: சபா அல் சாலம்; Al Farwaniyah: பர்வானியா; Al Fahahil: பஹாஹீல், Fahaheel`,
  BH: `
    Manama: மனாமா, பஹ்ரைன், Bahrain; Ar Rifa: ரிஃபா, Riffa; Al Muharraq: முஹர்ரக்
    Dar Kulayb: தார் குலைப்; Madinat Hamad: ஹமத் டவுன், Hamad Town`,
  OM: `Muscat: மஸ்கட்; Seeb: சீப்; Bawshar: பவ்ஷர்; Ibri: இப்ரி; Salalah: சலாலா; Sohar: சோஹார்`,
  FR: `Paris: பாரிஸ், பாரீஸ்; Marseille: மார்செய்; Strasbourg: ஸ்ட்ராஸ்பர்க்`,
  DE: `
    Hamburg: ஹாம்பர்க்; Koeln: கொலோன், Cologne; Munich: மியூனிக், München
    Frankfurt am Main: பிராங்க்பர்ட், Frankfurt; Stuttgart: ஸ்டுட்கார்ட்; Dortmund: டார்ட்மண்ட்
    Duesseldorf: டுசல்டார்ஃப்; Augsburg: ஆக்ஸ்பர்க்`,
  CH: `Zurich: சூரிச்; Geneve: ஜெனீவா, Geneva; Basel: பாசல்; Lausanne: லொசான்; Bern: பெர்ன்`,
  NL: `
    Amsterdam: ஆம்ஸ்டர்டாம்; Rotterdam: ராட்டர்டாம்; The Hague: ஹேக், Den Haag; Utrecht: உட்ரெக்ட்
    Groningen: குரோனிங்கன்; Eindhoven: ஐந்தோவன்`,
  BE: `Brussels: பிரஸ்ஸல்ஸ், Bruxelles; Gent: கென்ட், Ghent; Charleroi: சார்லெருவா; Liege: லியேஜ்`,
  LU: `
    Esch-sur-Alzette: எஷ்-சுர்-அல்செட்; Dudelange: டூடலாஞ்ச்`,
  IT: `Rome: ரோம், Roma; Milan: மிலான், Milano; Naples: நேப்பிள்ஸ், Napoli; Palermo: பலெர்மோ`,
  ES: `Madrid: மாட்ரிட்; Barcelona: பார்சிலோனா; Valencia: வலென்சியா; Zaragoza: சரகோசா`,
  PT: `Lisbon: லிஸ்பன்; Porto: போர்ட்டோ; Amadora: அமடோரா; Braga: பிராகா; Setubal: செட்டுபால்`,
  AT: `
    Vienna: வியன்னா, Wien; Graz: கிராட்ஸ்; Linz: லின்ஸ்; Favoriten: ஃபேவரிட்டன்
    Donaustadt: டோனாவ்ஸ்டாட்; Salzburg: சால்ஸ்பர்க்; Innsbruck: இன்ஸ்புரூக்`,
  IE: `
    Dublin: டப்ளின்; South Dublin: தெற்கு டப்ளின்; Cork: கார்க்; Limerick: லிமெரிக்
    Gaillimh: கால்வே, Galway`,
  NO: `
    Oslo: ஒஸ்லோ, ஆஸ்லோ; Bergen: பேர்கன்; Trondheim: துரொன்ஹெய்ம்; Stavanger: ஸ்டவாங்கர்
    Drammen: திரம்மன்`,
  SE: `Goeteborg: கோதன்பர்க், Gothenburg; Malmoe: மால்மோ; Oerebro: ஓரெப்ரோ`,
  DK: `
    Copenhagen: கோபன்ஹேகன், København; Arhus: ஆர்ஹஸ், Aarhus; Odense: ஓடென்ஸ்; Aalborg: ஆல்போர்க்
    Frederiksberg: பிரெடெரிக்ஸ்பர்க்`,
  FI: `Helsinki: ஹெல்சின்கி; Espoo: எஸ்போ; Tampere: தம்பெரே; Oulu: ஔலு; Turku: துர்க்கு`,
  ZA: `Johannesburg: ஜோகன்னஸ்பர்க்; Soweto: சொவேட்டோ`,
  MU: `
    Port Louis: போர்ட் லூயிஸ், மொரீஷியஸ், Mauritius; Vacoas: வக்குவா; Curepipe: கியூர்பிப்
    Beau Bassin-Rose Hill: போ பசேன்-ரோஸ் ஹில், Rose Hill; Quatre Bornes: காத்ர் போர்ன்`,
  FJ: `Nasinu: நசினு; Labasa: லம்பாசா`,
  RE: `
    Saint-Denis: செயின்ட் டெனிஸ்; Saint-Paul: செயின்ட் பால்; Le Tampon: லு தம்போன்
    Saint-Pierre: செயின்ட் பியர்; Saint-Andre: செயின்ட் ஆந்த்ரே`,
  HK: `Hong Kong: ஹாங்காங்`,
  MM: `Yangon: யாங்கோன், ரங்கூன், Rangoon`,
  CN: `Shanghai: ஷாங்காய்; Beijing: பெய்ஜிங், Peking; Shenzhen: ஷென்சென்`,
  TH: `Bangkok: பாங்காக்`,
  VN: `Ho Chi Minh City: ஹோ சி மின் நகரம், Saigon`,
  BR: `Rio de Janeiro: ரியோ டி ஜெனிரோ`,
  TR: `Istanbul: இஸ்தான்புல்`,
  MX: `Mexico City: மெக்சிகோ நகரம்`,
};
