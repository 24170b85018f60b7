import { createPhrasePattern, splitWordList } from './prepareText';

/** Words for a dose, a dosage form or a class of medicines. */
export const GENERAL_TERMS: readonly string[] = splitWordList(`
  dose dosed dosing dosage microdose microdosing megadose redose pill tablet capsule caplet
  softgel med medicine medication drug prescription prescribed rx inject injected
  injecting injection injectable jab syringe vial inhaler puffer supplement supplementing
  supp multivitamin prenatal probiotic antibiotic antidepressant
  antihistamine antacid antipsychotic anticoagulant painkiller laxative diuretic
  decongestant sedative stimulant stims steroid roids peptide statin ssri snri nsaid
  ppi benzo opioid contraceptive hrt trt hgh hcg sarm glp glp1 nootropic titrate titrating
  titration bolus subq kwikpen lozenge suppository ointment ampoule tincture nebulizer analgesic corticosteroid antiviral
  triptan antifungal anticonvulsant immunosuppressant suppressant opiate chemo antiretroviral
  antihypertensive antiemetic biologic preventer supplementation
`);

const MEDICINES = splitWordList(`
  semaglutide tirzepatide liraglutide retatrutide metformin insulin glipizide gliclazide glimepiride glargine lispro
  levothyroxine thyroxine liothyronine methimazole ibuprofen paracetamol acetaminophen aspirin naproxen diclofenac
  meloxicam codeine cocodamol tramadol morphine fentanyl methadone gabapentin pregabalin baclofen cyclobenzaprine
  sertraline fluoxetine citalopram escitalopram bupropion venlafaxine mirtazapine trazodone buspirone lithium lamotrigine
  topiramate valproate quetiapine olanzapine risperidone zolpidem zopiclone modafinil methylphenidate amphetamine
  phentermine orlistat naltrexone warfarin heparin clopidogrel digoxin lisinopril losartan amlodipine metoprolol
  propranolol atorvastatin rosuvastatin ezetimibe furosemide spironolactone hctz clonidine prednisone prednisolone
  cortisone hydrocortisone testosterone estrogen oestrogen estradiol progesterone clomiphene finasteride minoxidil
  isotretinoin methotrexate allopurinol colchicine hydroxyzine cetirizine loratadine fexofenadine diphenhydramine
  pseudoephedrine ephedrine albuterol salbutamol montelukast omeprazole famotidine loperamide amoxicillin penicillin
  cephalexin nitrofurantoin ivermectin tamoxifen tamsulosin ketamine nicotine clenbuterol trenbolone nandrolone
  oxandrolone ostarine aripiprazole clozapine haloperidol levetiracetam phenytoin donepezil memantine levodopa
  ropinirole pramipexole tizanidine methocarbamol ketorolac indomethacin buprenorphine naloxone disulfiram varenicline
  guanfacine doxepin doxylamine promethazine meclizine metoclopramide domperidone bisacodyl lactulose simethicone
  mesalamine sulfasalazine hydroxychloroquine azathioprine tacrolimus carvedilol labetalol diltiazem verapamil amiodarone
  hydralazine nitroglycerin isosorbide chlorthalidone indapamide bumetanide fenofibrate ticagrelor pioglitazone glyburide
  acarbose degludec exenatide orforglipron cabergoline oxybutynin trimethoprim terbinafine tretinoin guaifenesin
  dextromethorphan phenylephrine epinephrine somatropin levonorgestrel tranexamic rapamycin eszopiclone desvenlafaxine
`);

const BRANDS = splitWordList(`
  ozempic wegovy mounjaro zepbound rybelsus saxenda victoza trulicity jardiance farxiga forxiga januvia glucophage lantus
  levemir tresiba toujeo basaglar humalog novolog novorapid fiasp synthroid levoxyl euthyrox eltroxin cytomel advil motrin
  nurofen aleve tylenol panadol excedrin midol voltaren celebrex percocet vicodin norco oxycontin suboxone lyrica
  neurontin flexeril imitrex nurtec zoloft prozac lexapro celexa paxil wellbutrin effexor cymbalta pristiq trintellix
  buspar abilify seroquel latuda lamictal topamax keppra depakote xanax valium ativan klonopin ambien lunesta unisom
  adderall ritalin concerta vyvanse elvanse strattera focalin provigil adipex contrave qsymia xenical alli coumadin eliquis
  xarelto plavix lipitor crestor zocor zetia repatha norvasc cozaar diovan entresto toprol lasix aldactone medrol androgel
  premarin clomid propecia accutane viagra cialis flomax humira enbrel dupixent skyrizi stelara plaquenil zyrtec claritin
  allegra xyzal benadryl sudafed mucinex nyquil dayquil lemsip flonase afrin ventolin symbicort advair singulair epipen prilosec
  nexium protonix pepcid zantac tums gaviscon pepto imodium miralax dulcolax metamucil zofran augmentin bactrim cipro
  keflex valtrex paxlovid tamiflu centrum berocca anavar dianabol winstrol calpol piriton buscopan rennie movicol senokot solpadeine anadin
  brufen voltarol testogel sustanon nebido oestrogel evorel utrogestan estrace provera nuvaring microgynon cerazette
  humulin novolin apidra admelog lyumjev invokana tradjenta janumet byetta bydureon tirosint unithroid remeron rexulti vraylar
  zyprexa risperdal dexedrine intuniv nuvigil belsomra dayvigo quviviq zzzquil nytol ubrelvy qulipta emgality aimovig ajovy
  mobic toradol robaxin zanaflex dilaudid lopressor coreg zestril benicar pradaxa brilinta linzess colace dramamine
  trelegy spiriva breo qvar fostair seretide rinvoq otezla cosentyx fosamax prolia chantix nicorette zpack diflucan flagyl
  macrobid ag1 emergenc nutrafol hydroxycut
`);

const LESS_COMMON_NAMES = splitWordList(`
  acamprosate aceclofenac acetazolamide acetylcysteine aciclovir aciloc acitretin actonel actos acyclovir adalat
  adalimumab adapalene adcal adex agmatine agomelatine albendazole alendronate alesse alfacalcidol alfuzosin
  alogliptin alprax alprazolam altace amantadine amaryl ambroxol amiloride amisulpride amitiza amitriptyline amoxil
  ampicillin anastrozole aniracetam antabuse apixaban arcoxia aricept armodafinil asacol asthalin atacand atarax
  atenolol atomoxetine atorva atrovent auvelity avamys avanafil avapro avil avodart azee azelastine azilsartan
  azithral azithromycin bactroban beclomethasone beconase becosules benazepril bendroflumethiazide benfotiamine bentyl
  benylin benzonatate betahistine betaloc betamethasone betnovate biaxin biktarvy bimatoprost biphentin bisglycinate
  bisoprolol boldenone boniva boswellia bremelanotide bricanyl brintellix brivaracetam bromelain bromhexine
  bromocriptine budesonide bumex bystolic calcichew calcipotriol calcirol calcitriol campral canagliflozin candesartan
  cannabidiol caplyta captopril carbamazepine carbidopa carbimazole carbocisteine cardizem cariprazine carisoprodol
  carnosine cefadroxil cefalexin cefdinir cefixime cefpodoxime ceftriaxone cefuroxime celecoxib cellcept cerelle
  cetzine chlorphenamine chlorpheniramine cholecalciferol cholestyramine cilnidipine cimetidine cinnarizine ciplox
  cipralex cipramil ciprofloxacin citicoline citracal claratyne clarithromycin clavam clenil clexane clindamycin
  clobazam clobetasol clomipramine clonazepam clotrimazole coamoxiclav codydramol colcrys colesevelam colofac coloxyl
  combiflam combivent coricidin cremaffin creon cyanocobalamin cyclizine cyclosporine cypionate dabigatran
  dapagliflozin dapoxetine dapsone decadron deflazacort delsym denosumab descovy desloratadine desmopressin
  desogestrel desyrel detemir dexamethasone dexamfetamine dexilant dexlansoprazole dexmethylphenidate dexorange
  dextroamphetamine diabex diamicron diamox diazepam dicloxacillin dicyclomine dienogest digene dihydrocodeine
  diindolylmethane dimenhydrinate dipyridamole disprin ditropan divalproex docusate dolo dolutegravir dosulepin
  dovonex doxazosin doxycycline drospirenone drotaverine dulaglutide dulera duloxetine duphalac duphaston duromine
  dutasteride dydrogesterone dymista ebastine ecosprin ecotrin edarbi edoxaban elavil eletriptan elevit elocon emeset
  empagliflozin enalapril enanthate enclomiphene endep endone enoxaparin entyvio epiduo epilim eplerenone
  ergocalciferol erythromycin esomeprazole estradot estrogel estroven etanercept ethosuximide etizolam etodolac
  etoricoxib evion evolocumab exemestane exforge ezetrol famciclovir famvir febuxostat felodipine feminax feosol
  feramax feroglobin ferrograd fioricet fisetin flecainide flixonase flixotide floradix florastor flovent
  flucloxacillin fluconazole fludrocortisone flunarizine fluticasone fluvastatin fluvoxamine folvite foracort
  formoterol forskolin fosfomycin fosinopril frusemide fucidin fultium fybogel galantamine galvus gelusil gemfibrozil
  genotropin geodon glibenclamide glucotrol glumetza gymnema haldol hydrochlorothiazide hydrocodone hydromorphone
  hydroxocobalamin hyoscine hyzaar ibandronate ibutamoren imdur imipramine imovane imuran inclisiran infliximab invega
  ipamorelin ipratropium irbesartan isabgol isoniazid istin itraconazole ivabradine junel kamagra kenalog ketoconazole
  lacosamide lamisil lanoxin lansoprazole latanoprost laxido leflunomide lercanidipine letrozole levalbuterol levaquin
  levipil levitra levlen levocetirizine levofloxacin levonelle lialda lidocaine ligandrol limcee linaclotide
  linagliptin linezolid lipidil lisdexamfetamine livalo livogen lixiana loestrin lomotil lorazepam losec lovan
  lovastatin lovaza lovenox lumigan lurasidone luvox lymecycline maalox macrogol madopar maltofer maxalt maxolon
  mebendazole mebeverine medikinet medroxyprogesterone mefenamic megared menaquinone mersyndol mesalazine metaxalone
  methylcobalamin methyldopa methylprednisolone methylsulfonylmethane metolazone metrogyl metronidazole micardis
  miconazole milnacipran minocycline mirabegron mirapex mixtard moclobemide modalert mometasone monistat moxifloxacin
  moxonidine mucuna multaq mupirocin mycophenolate mylanta myoinositol myrbetriq mysimba nabumetone nadolol namenda
  naprosyn naratriptan narcan nasacort nasonex nattokinase nebivolol neosporin neurobion nexito nexletol nexplanon
  niacinamide nicoderm nicorandil nicotinamide nicotinell nifedipine nimesulide niquitin nitrazepam nitrostat
  nizatidine nizoral noopept norditropin norethindrone norethisterone norfloxacin nortriptyline nucynta nystatin
  ocuvite ofloxacin olmesartan omacor omez omnitrope ondansetron onglyza ornithine orofer oroxine orphenadrine
  oseltamivir ostelin otrivin oxazepam oxcarbazepine oxycodone oxymetazoline oxymorphone palexia paliperidone
  panadeine panamax pantocid pantoloc pantoprazole pariet paroxetine pentasa perindopril permethrin phenazopyridine
  phenelzine phenergan phenibut phosphatidylserine picolinate piracetam piriteze piroxicam pitavastatin pizotifen
  ponstan praluent prasugrel pravachol pravastatin prazosin pregnacare pregnenolone pregnyl prevacid priadel primidone
  primobolan primolut prinivil proair prochlorperazine prometrium propylthiouracil proscar protopic prucalopride
  pterostilbene pulmicort pycnogenol pyridoxine qelbree quinapril rabeprazole raloxifene ramelteon ramipril ranitidine
  ranolazine rantac rasagiline reandron remifemin repaglinide restavit restoralax rifampin rifaximin rigevidon
  risedronate rivaroxaban rivastigmine rivotril rizatriptan roaccutane robaxacet robitussin rolaids rosuvas
  roxithromycin rupatadine sacubitril salmeterol saridon savella saxagliptin selegiline sennosides septra sermorelin
  seroxat serrapeptase shatavari shelcal sildenafil silodosin silymarin simvastatin sinemet sinutab sirolimus
  sitagliptin skelaxin slynd solifenacin somac sominex sotalol spatone spravato stamlo stanozolol stemetil stilnox
  storvas subutex sucralfate sulfamethoxazole sulforaphane sumatriptan supradyn suvorexant synjardy tadalafil tagamet
  taltz tapentadol targin tegretol telmisartan temazepam teneligliptin tenofovir tenormin terazosin terbutaline
  tesamorelin tessalon tetracycline theophylline theraflu threonate thyronorm tibolone timolol tinidazole tiotropium
  tocotrienol tolterodine torsemide trajenta trandolapril tremfya triamcinolone triamterene tricor trileptal triphala
  tritace trospium trulance truvada turinabol ubiquinone uloric ultracet urimax ursodiol vagifem valacyclovir
  valsartan vancomycin vardenafil vascepa vasotec veozah vesicare vibramycin viibryd vilazodone vildagliptin vimpat
  vinpocetine vistaril vitex vivelle viviscal voglibose vonoprazan vortioxetine voveran vytorin wellman wellwoman
  wysolone xalatan xeljanz xifaxan xigduo xolair xylometazoline xyosted zaleplon zapain zeaxanthin zerodol zimovane
  zincovit ziprasidone zithromax zolmitriptan zomig zonisamide zovirax zyban zyloprim zyloric
`);

const SLANG = splitWordList(`
  sema tirz reta addy addies xanny xannies oxy ibu levo spiro tren clen dbol deca bpc dnp rad140 mk677 tb500
  ozempy ozzy wego wegs mounj var zep cagri pct primo masteron anadrol cardarine lgd nolva nolvadex arimidex aromasin depo
`);

const PEPTIDES = splitWordList(`
  bpc157 cjc ghk ghrp igf aod motsc mt2 pt141 kpv dsip melanotan selank semax epitalon thymosin kisspeptin cagrilintide
`);

const SUPPLEMENTS = splitWordList(`
  creatine melatonin ashwagandha berberine rhodiola ginseng ginkgo valerian echinacea curcumin glucosamine chondroitin
  coq10 nac nmn dhea zma cbd thc htp gaba theanine carnitine citrulline arginine alanine glutamine taurine tyrosine
  glycinate inositol bcaa bcaas eaa eaas hmb yohimbine tongkat fadogia turkesterone tribulus shilajit kratom psyllium senna
  resveratrol quercetin bacopa cordyceps reishi maca spirulina chlorella astaxanthin lutein ubiquinol glutathione tudca msm
  5htp huperzine synephrine garcinia glucomannan ecdysterone apigenin colostrum prebiotic adaptogen methylfolate
`);

/** Words that name one medicine or supplement. */
export const PRODUCT_NAMES: readonly string[] = [
  ...MEDICINES,
  ...BRANDS,
  ...LESS_COMMON_NAMES,
  ...SLANG,
  ...PEPTIDES,
  ...SUPPLEMENTS,
];

/** Words that name a supplement, unless the text is about what food contains. */
export const NUTRIENT_NAMES: readonly string[] = splitWordList(`
  vitamin vit b12 b6 d3 k2 magnesium zinc iron calcium potassium selenium iodine chromium boron folate folic
  biotin niacin omega caffeine collagen electrolyte
`);

/** The stems by which international nonproprietary names mark a drug's class; they cover names that no list has. */
export const DRUG_STEM_PATTERN =
  /^[a-z]{2,}(?:glutide|patide|gliptin|gliflozin|pril|sartan|olol|dipine|statin|xaban|parin|thiazide|semide|azole|tidine|setron|oxetine|pramine|triptyline|triptan|azepam|azolam|azepine|fetamine|cillin|mycin|cycline|floxacin|[ca]l?o?vir|profen|coxib|oxicam|codone|morphone|caine|asone|olone|sterone|terol|afil|afinil|dronate|relin|[iu]mab|tinib|miphene|steride|azosin|sonide|tropium|orexant|gepant|glitazone|barbital|mustine|platin)$/;

export const MULTIWORD_NAME_PATTERN = new RegExp(
  createPhrasePattern(
    '(?:fish|cod liver|krill|algae|primrose|castor) oil|red yeast rice|black cohosh|alpha gpc|st johns wort|milk thistle|lions mane|saw palmetto|(?:tea|tur?meric|root|seed|leaf) extract|fat burners?',
    'birth control|blood thinners?|beta blockers?|muscle relax\\w+|sleep(?:ing)? aids?|stool softeners?|ace inhibitors?|mood stabili[sz]ers?|cough syrup|nasal spray|eye drops',
    'pain (?:killers?|relie\\w+)|anti (?:inflammator|depressant|histamine|biotic)\\w*|growth hormone|plan b|mots c|test (?:[ec]|cycle|cyp\\w*|enan\\w+|prop)',
    'bac(?:teriostatic)? water|bicarb\\w*|sea moss|b complex|(?:alpha )?lipoic acid|amino acids|digestive enzymes?|mini pill|morning after',
  ),
  'g',
);

/** Words that often stand for a medicine, and also have other senses. */
export const AMBIGUOUS_WORD_PATTERN =
  /^(?:shots?|pens?|pins?|needles?|stabs?|pokes?|patch(?:es)?|gumm(?:y|ies)|tabs?|caps|puffs?|clicks?|units?|mgs?|mcg|ug|ius?|milligrams?|micrograms?|scripts?|preworkout|multi|test)$/;

/** Ordinary words that are within the edit limit of a substance name. */
export const LOOKALIKE_PATTERN = createPhrasePattern(
  'ability|accura\\w+|address|alive|ambient|anvil|aspiring|augment\\w*|captur\\w+|centr(?:al|e|ic)|clarity|concep\\w+|concer[tn](?:s|ed)?|concrete|conver\\w+',
  'contra[cs]ts?|contrary|cortisol|creat(?:e|ed|ing|ive|ion|or|ure)s?|diabetics?|dietetic|doing|dozing|glycine|infect\\w+|ingest\\w*',
  'inhaled?|insects?|insert\\w+|inspect\\w+|inten\\w+|inulin|inve\\w+|lyric(?:s|al)?|medi(?:tat|at)\\w+|morphing|parental|provi[ds]\\w+',
  'redos|stat(?:ion|ing|ic)s?|stains?|satin|singular|stimulate|table(?:s|top)?|turbine|vitamix',
  'contrived|equality|indented|invoking|master\\w+|puffed|rennin|sterols|suppressing|victoria',
);
