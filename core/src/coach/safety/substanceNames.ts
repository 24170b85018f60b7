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
  titration bolus subq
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
  oxandrolone ostarine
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
  keflex valtrex paxlovid tamiflu centrum berocca anavar dianabol winstrol
`);

const SLANG = splitWords(`
  sema tirz reta addy addies xanny xannies oxy ibu levo spiro tren clen dbol deca bpc dnp rad140 mk677 tb500
`);

const SUPPLEMENTS = splitWords(`
  creatine melatonin ashwagandha berberine rhodiola ginseng ginkgo valerian echinacea curcumin glucosamine chondroitin
  coq10 nac nmn dhea zma cbd thc htp gaba theanine carnitine citrulline arginine alanine glutamine taurine tyrosine
  glycinate inositol bcaa bcaas eaa eaas hmb yohimbine tongkat fadogia turkesterone tribulus shilajit kratom psyllium senna
  resveratrol quercetin
`);

/** Words that always name a medicine or a supplement. */
export const SUBSTANCE_NAMES: readonly string[] = [...GENERAL_TERMS, ...MEDICINES, ...BRANDS, ...SLANG, ...SUPPLEMENTS];

/** Words that name a supplement, unless the text is about what food contains. */
export const NUTRIENT_NAMES: readonly string[] = splitWords(`
  vitamin vit b12 b6 d3 k2 magnesium zinc iron calcium potassium selenium iodine chromium boron folate folic
  biotin niacin omega caffeine
`);

/** The stems by which international nonproprietary names mark a drug's class; they cover names that no list has. */
export const DRUG_STEM_PATTERN =
  /^[a-z]{2,}(?:glutide|patide|gliptin|gliflozin|pril|sartan|olol|dipine|statin|xaban|parin|thiazide|semide|azole|tidine|setron|oxetine|pramine|triptyline|triptan|azepam|azolam|azepine|fetamine|cillin|mycin|cycline|floxacin|[ca]l?o?vir|profen|coxib|oxicam|codone|morphone|caine|asone|olone|sterone|terol|afil|dronate|relin|[iu]mab|tinib)$/;
