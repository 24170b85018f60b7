function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

const GENERAL_TERMS = splitWords(`
  dose dosed dosing dosage microdose microdosing megadose redose pill tablet capsule caplet
  softgel med medicine medication drug prescription prescribed rx inject injected
  injecting injection injectable jab syringe vial inhaler puffer supplement supplementing
  supp multivitamin prenatal probiotic antibiotic antidepressant
  antihistamine antacid antipsychotic anticoagulant painkiller laxative diuretic
  decongestant sedative stimulant stims steroid roids peptide statin ssri snri nsaid
  ppi benzo opioid contraceptive hrt trt hgh hcg sarm glp glp1 nootropic titrate titrating
  titration bolus subq lozenge suppository ointment ampoule tincture nebulizer analgesic corticosteroid antiviral
  triptan antifungal anticonvulsant immunosuppressant suppressant opiate chemo
`);

const MEDICINES = splitWords(`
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

const BRANDS = splitWords(`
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

const SLANG = splitWords(`
  sema tirz reta addy addies xanny xannies oxy ibu levo spiro tren clen dbol deca bpc dnp rad140 mk677 tb500
  ozempy var zep cagri pct primo masteron anadrol cardarine lgd nolva nolvadex arimidex aromasin depo
`);

const PEPTIDES = splitWords(`
  bpc157 cjc ghk ghrp igf aod motsc mt2 pt141 kpv dsip melanotan selank semax epitalon thymosin kisspeptin cagrilintide
`);

const SUPPLEMENTS = splitWords(`
  creatine melatonin ashwagandha berberine rhodiola ginseng ginkgo valerian echinacea curcumin glucosamine chondroitin
  coq10 nac nmn dhea zma cbd thc htp gaba theanine carnitine citrulline arginine alanine glutamine taurine tyrosine
  glycinate inositol bcaa bcaas eaa eaas hmb yohimbine tongkat fadogia turkesterone tribulus shilajit kratom psyllium senna
  resveratrol quercetin bacopa cordyceps reishi maca spirulina chlorella astaxanthin lutein ubiquinol glutathione tudca msm
  5htp huperzine synephrine garcinia glucomannan ecdysterone apigenin colostrum prebiotic adaptogen methylfolate
`);

/** Words that always name a medicine or a supplement. */
export const SUBSTANCE_NAMES: readonly string[] = [
  ...GENERAL_TERMS,
  ...MEDICINES,
  ...BRANDS,
  ...SLANG,
  ...PEPTIDES,
  ...SUPPLEMENTS,
];

/** Words that name a supplement, unless the text is about what food contains. */
export const NUTRIENT_NAMES: readonly string[] = splitWords(`
  vitamin vit b12 b6 d3 k2 magnesium zinc iron calcium potassium selenium iodine chromium boron folate folic
  biotin niacin omega caffeine collagen electrolyte
`);

/** The stems by which international nonproprietary names mark a drug's class; they cover names that no list has. */
export const DRUG_STEM_PATTERN =
  /^[a-z]{2,}(?:glutide|patide|gliptin|gliflozin|pril|sartan|olol|dipine|statin|xaban|parin|thiazide|semide|azole|tidine|setron|oxetine|pramine|triptyline|triptan|azepam|azolam|azepine|fetamine|cillin|mycin|cycline|floxacin|[ca]l?o?vir|profen|coxib|oxicam|codone|morphone|caine|asone|olone|sterone|terol|afil|afinil|dronate|relin|[iu]mab|tinib|miphene|steride|azosin|sonide|tropium|orexant|gepant|glitazone|barbital|mustine|platin)$/;
