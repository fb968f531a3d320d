import type {Topic} from '../topic';

export const PEOPLE_TOPICS: readonly Topic[] = [
  {
    id: 'outsourcing',
    verdict: 'yes',
    accountId: 'outsourcing',
    variants: {familyPayee: 'familyPay', ownSite: 'website', customSoftware: 'software'},
    proof: 'invoice',
    ja: {
      title: '外注費',
      terms:
        '外注、外注費、外注代、業務委託、委託費、委託料、下請け、下請、応援、人工代、常用、手間賃、加工賃、工賃、デザイン料、原稿料、翻訳料、編集代、撮影料、イラスト代、モデル代、モデル料、出演料、ギャラ、ナレーション、文字起こし、校正、アシスタント代、アシスタント、オンライン秘書、伴奏、コーディング、動画編集、レタッチ、字幕、データ入力、テープ起こし、外部委託、再委託、協力会社への支払、ライティング代、作曲依頼、ミックス、マスタリング、内職代、縫製代、カメラマン代、通訳料、監修料、編集費、撮影代、デザイン費、デザイン代、作曲料、翻訳代、検品代、加工費、加工代、下請代',
      reason:
        '仕事の一部を外の人に頼んだ代金は外注工賃です。従業員に給料を払っている人は、原稿料やデザイン料から源泉徴収が必要です。',
    },
    en: {
      title: 'Outsourcing',
      terms:
        'outsourcing, outsource, outsourced, subcontractor, subcontract, contractor, assistant, proofreading, transcription, model fee',
      reason:
        'Paying someone outside to do part of your work is outsourcing. If you run a payroll, withhold tax from fees such as writing and design.',
    },
  },
  {
    id: 'honorarium',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'outsourcing',
    variants: {familyPayee: 'familyPay'},
    proof: 'recipient',
    ja: {
      title: '謝礼',
      terms: '謝礼、謝礼金、謝金、講師料、お車代、協力費',
      reason: '取材や仕事を手伝ってもらった人への謝礼は経費です。',
    },
    en: {
      title: 'Honorariums',
      terms: 'honorarium, thank-you payment, speaker fee',
      reason: 'A payment to someone who was interviewed or helped with a job counts.',
    },
  },
  {
    id: 'wages',
    verdict: 'yes',
    accountId: 'wages',
    variants: {self: 'ownSalary', familyPayee: 'familyPay'},
    proof: 'payroll',
    ja: {
      title: '従業員の給料',
      terms:
        '給料、給与、賃金、時給、日給、月給、バイト代、アルバイト代、パート代、人件費、残業代、退職金、日払い、アルバイト料、パート給与',
      reason: '従業員やアルバイトの給料は経費です。天引きした所得税は預り金にします。',
    },
    en: {
      title: 'Wages',
      terms: 'wage, salary, payroll, overtime pay, severance',
      reason: 'Pay to employees counts. Tax that you withhold from it is held for others.',
    },
  },
  {
    id: 'bonus',
    verdict: 'yes',
    accountId: 'wages',
    variants: {self: 'ownSalary', familyPayee: 'familyPay'},
    proof: 'payroll',
    ja: {
      title: '従業員の賞与・手当',
      terms: '賞与、ボーナス、寸志、手当、報奨金',
      reason:
        '従業員への賞与や、現金・商品券での手当は給料として経費にします。源泉徴収の対象です。',
    },
    en: {
      title: 'Bonuses',
      terms: 'bonus, bonuses, incentive',
      reason: 'Bonuses, and rewards in cash or vouchers, are wages and subject to withholding.',
    },
  },
  {
    id: 'ownSalary',
    verdict: 'no',
    accountId: 'ownerDrawings',
    ja: {
      title: '自分の給料・生活費',
      terms:
        '生活費、役員報酬、お小遣い、小遣い、仕送り、養育費、貯金、家計、生活資金、自分への給料',
      reason:
        '個人事業主に、自分への給料はありません。事業のお金を生活に回したときは事業主貸にします。',
    },
    en: {
      title: 'Your own pay',
      terms:
        'own salary, pay myself, paying myself, living expense, living cost, pocket money, child support',
      reason:
        'A sole proprietor has no salary. Money that you take for living is owner’s drawings.',
    },
  },
  {
    id: 'familyPay',
    verdict: 'depends',
    followUp: 'familyNotice',
    accountId: 'familyWages',
    isVerdictFixed: true,
    variants: {
      separateHousehold: 'relativeWages',
      notNotified: 'unnotifiedFamilyPay',
      notified: 'familyWages',
    },
    proof: 'familyWork',
    ja: {
      title: '家族への給料',
      terms: '専従者、専従者給与、青色事業専従者、青色専従者',
      reason:
        '生計が同じ家族への給料は、「青色事業専従者給与に関する届出書」を出していて、その家族が事業に専念している場合だけ経費になります。届出の期限は、その年の3月15日（年の途中で始めたときは2か月以内）です。',
    },
    en: {
      title: 'Pay to family',
      terms: 'family wage, family employee',
      reason:
        'Pay to family in your household counts only if you have filed the family-employee notice and they work mainly in the business. The notice is due by 15 March of that year, or within two months of a later start.',
    },
  },
  {
    id: 'familyWages',
    verdict: 'yes',
    accountId: 'familyWages',
    isVerdictFixed: true,
    proof: 'familyWork',
    ja: {
      title: '青色事業専従者給与',
      terms: '',
      reason:
        '届け出た金額の範囲で、仕事に見合う給料は経費です。15歳以上で、年の半分を超えて専念していることが条件です。配偶者控除や扶養控除とは併用できません。',
    },
    en: {
      title: 'Notified family wages',
      terms: '',
      reason:
        'Reasonable pay within the notified amount counts, for someone aged 15 or over who works in the business for over half the year. You lose the spouse or dependant deduction for them.',
    },
  },
  {
    id: 'unnotifiedFamilyPay',
    verdict: 'no',
    accountId: 'ownerDrawings',
    ja: {
      title: '届出のない家族への支払い',
      terms: '専従者の退職金、専従者への退職金、専従者に退職金',
      reason:
        '届出がない場合や、家族が事業に専念していない場合、生計が同じ家族への給料や外注費は経費になりません。専従者への退職金は、届出があっても経費になりません。',
    },
    en: {
      title: 'Pay to family without a notice',
      terms: '',
      reason:
        'Without the notice, or if they do not work mainly in the business, pay or fees to family in your household do not count. Severance pay to a family employee never counts.',
    },
  },
  {
    id: 'relativeWages',
    verdict: 'yes',
    accountId: 'wages',
    isVerdictFixed: true,
    proof: 'payroll',
    ja: {
      title: '生計が別の親族への給料',
      terms: '',
      reason: '生計が別の親族への給料は、ほかの従業員と同じように経費になります。',
    },
    en: {
      title: 'Pay to relatives in another household',
      terms: '',
      reason: 'Pay to a relative with a separate household counts like any other employee’s.',
    },
  },
  {
    id: 'staffInsurance',
    verdict: 'yes',
    accountId: 'employeeBenefits',
    isVerdictFixed: true,
    proof: 'payroll',
    ja: {
      title: '従業員の社会保険料',
      terms: '労働保険、雇用保険、法定福利費、事業主負担、中退共、建退共',
      reason:
        '従業員の保険料や退職金共済のうち、事業主が負担する分は経費です。給料から預かった分は入りません。',
    },
    en: {
      title: 'Employer’s insurance contributions',
      terms: 'labour insurance, labor insurance, employment insurance, employer contribution',
      reason:
        'The employer’s share of staff insurance and retirement schemes counts. The share withheld from pay does not.',
    },
  },
  {
    id: 'staffHealth',
    verdict: 'yes',
    accountId: 'employeeBenefits',
    proof: 'staff',
    ja: {
      title: '従業員の健康診断・福利厚生',
      terms: '福利厚生費',
      reason:
        '従業員全員を対象にした健康診断や予防接種などは福利厚生費です。事業主と専従者の分は入りません。',
    },
    en: {
      title: 'Staff health and welfare',
      terms: 'staff benefit, employee benefit',
      reason:
        'Check-ups, vaccinations and the like offered to all staff count. Those for you or family employees do not.',
    },
  },
  {
    id: 'staffMeal',
    verdict: 'yes',
    accountId: 'employeeBenefits',
    proof: 'staff',
    ja: {
      title: '従業員の飲食',
      terms: 'まかない、賄い、残業食',
      reason:
        '従業員みんなのための茶菓・残業食・懇親の飲食は福利厚生費です。毎日の食事は、本人が半分以上を負担し、事業の負担が月の非課税枠に収まらないと給料の扱いになります。',
    },
    en: {
      title: 'Food for staff',
      terms: 'staff meal',
      reason:
        'Snacks, overtime meals and parties for all staff count. Daily meals are treated as wages unless staff pay at least half and your share stays within the monthly tax-free limit.',
    },
  },
  {
    id: 'staffEvent',
    verdict: 'yes',
    accountId: 'employeeBenefits',
    proof: 'staff',
    ja: {
      title: '従業員の旅行・行事',
      terms: '社員旅行、慰安旅行、慰労会',
      reason:
        '従業員の半数以上が参加する、4泊5日以内の常識的な旅行や行事は福利厚生費です。家族だけの旅行は入りません。',
    },
    en: {
      title: 'Staff outings',
      terms: 'staff trip, company trip, staff party',
      reason:
        'A modest outing of up to four nights that at least half the staff join counts. A trip with family alone does not.',
    },
  },
  {
    id: 'staffGift',
    verdict: 'yes',
    accountId: 'employeeBenefits',
    isVerdictFixed: true,
    proof: 'ceremony',
    ja: {
      title: '従業員への慶弔金',
      terms: '慶弔見舞金',
      reason: '従業員の結婚・出産・不幸などに出す常識的な額のお祝いや見舞いは福利厚生費です。',
    },
    en: {
      title: 'Gifts to staff',
      terms: '',
      reason:
        'A customary gift for an employee’s wedding, birth or bereavement is a staff benefit.',
    },
  },
  {
    id: 'staffTravel',
    verdict: 'yes',
    accountId: 'travel',
    proof: 'payroll',
    ja: {
      title: '従業員の通勤手当・出張費',
      terms: '通勤手当',
      reason: '従業員に払う通勤手当や出張の旅費は経費です。',
    },
    en: {
      title: 'Staff commuting and trips',
      terms: 'commuting allowance',
      reason: 'Commuting and trip allowances paid to employees count.',
    },
  },
  {
    id: 'staffTraining',
    verdict: 'yes',
    accountId: 'training',
    proof: 'staff',
    ja: {
      title: '従業員の研修',
      terms: '社員研修、新人研修',
      reason: '仕事に必要な研修や資格を従業員に受けさせる費用は経費です。',
    },
    en: {
      title: 'Staff training',
      terms: 'staff training',
      reason: 'Training and qualifications that your staff need for the job count.',
    },
  },
  {
    id: 'agencyStaff',
    verdict: 'yes',
    accountId: 'outsourcing',
    proof: 'invoice',
    ja: {
      title: '派遣・人材紹介',
      terms: '派遣、派遣料、人材派遣、人材紹介',
      reason: '派遣会社や紹介会社に払う料金は経費です。',
    },
    en: {
      title: 'Agency staff',
      terms: 'temp agency, agency staff, recruiter',
      reason: 'Fees to a staffing or recruitment agency count.',
    },
  },
];
