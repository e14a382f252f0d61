- id: q_fact_inference_judgement_0081
  difficulty: medium
  skill: recommendation
  statements:
  - text: Groups that meet weekly default less than those that meet monthly, so regular contact
      seems to keep borrowers on track.
    category: I
    rationale: A cause is drawn from a difference in default rates.
  - text: Wanjiru’s group repaid its loan early and therefore qualified, under the lender’s rules,
      for a larger one.
    category: F
    rationale: Both the repayment and the qualification are in the lender’s records.
  - text: Making nine women answer for a tenth who has fallen ill is a harsh way to secure a loan.
    category: J
    rationale: “Harsh” is the writer’s verdict on joint liability.
  - text: As illness strikes without warning, a month’s grace is the least that the lender can
      decently offer.
    category: J
    rationale: It says what decency requires of the lender.
  distractors:
  - text: FFJI
    distractorType: too_strong
    rationale: Statement 1 goes past the default rates to a cause, and 4 urges a concession instead
      of predicting one.
  - text: IIJI
    distractorType: missed_signal
    rationale: “Therefore” in statement 2 links two recorded events, and the “as” in 4 leads to
      a demand.
  - text: FIJJ
    distractorType: too_strong
    rationale: The effect of contact in statement 1 is unobserved, while everything in 2 has been
      recorded.
  explanation: Three statements use a reasoning word, and each lands in a different class. “So”
    in 1 leads to an unseen cause; ==“therefore” in 2 links two recorded events==; “as” in 4 leads
    to a demand. Statement 3 calls a lending practice harsh.

- id: q_fact_inference_judgement_0082
  difficulty: easy
  skill: prediction
  statements:
  - text: Having lost its largest foreign buyer, the shoe factory will probably cut a shift before
      winter.
    category: I
    rationale: A future cut is predicted from the lost order.
  - text: It was wrong of the owners to let the workers learn the news from a newspaper.
    category: J
    rationale: “It was wrong” is plain disapproval.
  - text: The buyer’s new catalogue shows only canvas shoes, so it appears to be giving up leather
      altogether.
    category: I
    rationale: The buyer’s policy is deduced from one catalogue.
  - text: The factory shipped fewer pairs last quarter than in any quarter since it opened.
    category: F
    rationale: Shipping records would settle the comparison.
  distractors:
  - text: JFIF
    distractorType: missed_signal
    rationale: Statement 1 predicts a cut without objecting, and it is 2 that finds fault.
  - text: JJFI
    distractorType: missed_signal
    rationale: Statements 1 and 3 both reason beyond their evidence, whereas 4 compares recorded
      shipments.
  - text: IFFI
    distractorType: missed_signal
    rationale: Statement 2 is a rebuke, 3 is a guess at the buyer’s policy, and 4 needs only the
      shipping records.
  explanation: “Probably” and “appears” rightly mark statements 1 and 3 as conclusions about the
    unknown. Statement 4 makes a sweeping comparison, but ==every quarter it covers is already
    on record==. Statement 2 says that the owners behaved wrongly, which is a judgement.

- id: q_fact_inference_judgement_0083
  difficulty: hard
  skill: verdict_with_figures
  statements:
  - text: No other chimney in the mill district is as tall, and none has stood unused for as long.
    category: F
    rationale: Heights and closing dates can be measured or looked up.
  - text: To go by their different brick, the top ten metres were added some years after the rest
      was built.
    category: I
    rationale: An unrecorded alteration is reconstructed from the brickwork.
  - text: The ₹3 crore needed to make it safe is a small price for the last trace of 20,000 working
      lives.
    category: J
    rationale: “A small price” says that the spending is worthwhile.
  - text: The developer’s offer of a 30-centimetre plaque in its place does not begin to make
      amends.
    category: J
    rationale: It rejects the offer as inadequate.
  distractors:
  - text: FIJF
    distractorType: too_narrow
    rationale: The plaque in statement 4 can be measured, but whether it makes amends is an opinion.
  - text: IIJJ
    distractorType: unsupported
    rationale: Statement 1 is sweeping, yet it compares only heights and dates that can be checked.
  - text: IFJF
    distractorType: too_strong
    rationale: Statement 1 is checkable, 2 reconstructs a history from bricks, and 4 rejects an
      offer.
  explanation: Statement 1 is a sweeping claim, but a survey would settle it. Statement 2 sounds
    like history, yet ==its only evidence is a change of brick==. Statements 3 and 4 both carry
    figures, and both use them to say what the chimney is worth.

- id: q_fact_inference_judgement_0084
  difficulty: easy
  skill: checkable_record
  statements:
  - text: More people boarded the museum’s old steamer last year than visited all its indoor galleries
      together.
    category: F
    rationale: Ticket counts would confirm the comparison.
  - text: Painting the steamer’s teak deck bright blue was a tasteless thing to do.
    category: J
    rationale: “Tasteless” is the writer’s opinion.
  - text: Visitors must wear flat shoes on board, according to a sign at the gangway.
    category: F
    rationale: The sign can be seen.
  - text: The pumps are running longer each night, so the hull is probably leaking below the waterline.
    category: I
    rationale: An unseen leak is deduced from the pumps.
  distractors:
  - text: FIJF
    distractorType: missed_signal
    rationale: Statement 2 is a matter of taste, 3 quotes a sign, and the leak in 4 has not been
      seen.
  - text: JJIF
    distractorType: missed_signal
    rationale: Statement 1 compares counts, 3 reports a sign, and only 4 reasons to something
      hidden.
  - text: JIFJ
    distractorType: unsupported
    rationale: Statements 1 and 4 contain no opinion, and 2 contains nothing else.
  explanation: Statement 1 compares two counts and statement 3 reports a sign, so both can be
    checked on the spot. Statement 4 is different because ==the leak is known only through the
    pumps==. Statement 2 gives the writer’s opinion of the paint.

- id: q_fact_inference_judgement_0085
  difficulty: hard
  skill: inferred_past
  statements:
  - text: A railway that carried 90,000 tonnes of grain out of a starving province has no claim
      on that province’s gratitude.
    category: J
    rationale: It rules on whether gratitude is deserved.
  - text: Grain prices in the six towns on the line rose and fell together after 1880, as they
      had not done before.
    category: F
    rationale: The pattern can be read from price records.
  - text: Since the company’s wagons could hold barely half the tonnage exported, the rest went
      by river.
    category: I
    rationale: The river traffic is deduced from the wagons’ capacity.
  - text: Historians who tell this story through dividends alone leave out the people who matter
      most.
    category: J
    rationale: It criticises historians by the writer’s sense of what matters.
  distractors:
  - text: JFFJ
    distractorType: too_strong
    rationale: No record of river traffic is cited in statement 3; it is deduced from what the
      wagons could hold.
  - text: FFIJ
    distractorType: too_narrow
    rationale: The tonnage in statement 1 is only the ground for denying that gratitude is due.
  - text: FIFJ
    distractorType: missed_signal
    rationale: Statement 1 is a verdict, 2 describes prices without explaining them, and 3 is
      the deduction.
  explanation: Statement 2 describes a pattern and leaves the cause unstated, so it is a fact.
    Statement 3 ==fills a gap in the records by elimination==, which is inference, however firmly
    put. Statements 1 and 4 say what is deserved and what matters.

- id: q_fact_inference_judgement_0086
  difficulty: medium
  skill: inferred_past
  statements:
  - text: Maps in the new textbook show a dam completed only last year, so they were redrawn quite
      recently.
    category: I
    rationale: The date of redrawing is deduced from what the maps show.
  - text: Printing those maps too small to read, merely to save eight pages, was a false economy.
    category: J
    rationale: “A false economy” criticises the decision.
  - text: Pupils in all twelve schools muddled the same two rivers, which points to a fault in
      the book.
    category: I
    rationale: A common cause is concluded from a common error.
  - text: With the presses booked until August, corrected copies will not reach classrooms in
      the first term.
    category: I
    rationale: A delay is predicted from the printing schedule.
  distractors:
  - text: FJFI
    distractorType: too_strong
    rationale: The redrawing in statement 1 and the faulty book in 3 are both concluded from clues.
  - text: FFII
    distractorType: too_strong
    rationale: Statement 1 dates the maps by deduction, and 2 criticises a saving.
  - text: IFFI
    distractorType: missed_signal
    rationale: Statement 2 calls a decision mistaken, and 3 goes beyond the pupils’ error to its
      source.
  explanation: 'Three statements reason from a clue: a dam to a date, a shared error to its source,
    a schedule to a delay. “Fault” in statement 3 ==names a suspected misprint, not a moral failing==.
    Only statement 2 evaluates a decision.'

- id: q_fact_inference_judgement_0087
  difficulty: easy
  skill: inferred_past
  statements:
  - text: Eleven of the fourteen burial chambers on the ridge have their openings on the eastern
      side.
    category: F
    rationale: The openings can be counted.
  - text: The builders must have attached some importance to the sunrise, to face so many tombs
      towards it.
    category: I
    rationale: Their beliefs are deduced from the tombs’ direction.
  - text: Carting these stones away for road metal is an insult to the people buried beneath them.
    category: J
    rationale: “An insult” expresses the writer’s disapproval.
  - text: The survey’s leader, Dr Negi, has said that the site should be declared a protected
      monument.
    category: F
    rationale: It reports Dr Negi’s recommendation.
  distractors:
  - text: IIFJ
    distractorType: missed_signal
    rationale: Statement 1 is a count, 3 is a protest, and the “should” in 4 is Dr Negi’s.
  - text: FJFJ
    distractorType: wrong_sense
    rationale: “Must have” in statement 2 marks a deduction, 3 is the protest, and 4 reports someone
      else’s advice.
  - text: IJJF
    distractorType: missed_signal
    rationale: Statement 1 only counts openings, and 2 reasons from that count without approving
      of anything.
  explanation: Statement 1 gives the evidence and statement 2 ==draws a conclusion about the builders’
    minds== from it. Statement 3 protests against the removal of the stones. Statement 4 contains
    a recommendation, but the writer is merely reporting who made it.

- id: q_fact_inference_judgement_0088
  difficulty: medium
  skill: implied_verdict
  statements:
  - text: Digging up more pottery while 400 crates lie unopened in the storeroom is mere greed
      for discovery.
    category: J
    rationale: “Mere greed” condemns further digging.
  - text: The crates’ labels are fading so fast that in ten years nobody will know which trench
      they came from.
    category: I
    rationale: A future loss is projected from the fading.
  - text: Last year the department spent nine rupees on excavation for every one that it spent
      on cataloguing.
    category: F
    rationale: The ratio comes from the accounts.
  - text: The unglamorous work of washing and numbering sherds is just as worthy of a grant.
    category: J
    rationale: “Worthy” states what deserves funding.
  distractors:
  - text: JFIJ
    distractorType: too_strong
    rationale: Statement 2 looks ten years ahead, while 3 needs only last year’s accounts.
  - text: FIIJ
    distractorType: missed_signal
    rationale: Statement 1 condemns the digging, and 3 gives a spending ratio with nothing drawn
      from it.
  - text: FFFJ
    distractorType: too_strong
    rationale: “Greed” in statement 1 is a verdict, and the loss in 2 has not yet happened.
  explanation: Statement 3 is ammunition for the writer’s case, but ==it states the ratio and
    leaves it there==, so it is a fact. The opinions come in statements 1 and 4. Statement 2 extends
    a present trend ten years into the future.

- id: q_fact_inference_judgement_0089
  difficulty: hard
  skill: inferred_present
  statements:
  - text: Heaps of slag this large took several centuries to build up, given the tiny furnaces
      found beside them.
    category: I
    rationale: The duration is estimated from the sizes of heaps and furnaces.
  - text: Slag from the lowest layer contains more leftover iron than slag from the top, in every
      one of the forty samples tested.
    category: F
    rationale: It reports the results of tests.
  - text: The later smiths, who left so little metal in their waste, had learnt to keep a hotter
      fire.
    category: I
    rationale: Their technique is deduced from their waste.
  - text: Only a shortage of charcoal would have made them abandon a hill that is still rich in
      good ore.
    category: I
    rationale: A reason for leaving is reached by elimination.
  distractors:
  - text: IFFJ
    distractorType: too_strong
    rationale: The hotter fire in statement 3 is deduced from slag, and 4 explains a departure
      without judging it.
  - text: IJFJ
    distractorType: missed_signal
    rationale: Statement 2 gives test results, 3 deduces a technique, and “good ore” in 4 is no
      verdict on the smiths.
  - text: IJII
    distractorType: unsupported
    rationale: Statement 2 compares measured iron content and does not call either layer better.
  explanation: 'Only statement 2 stays with what was measured. The others describe ==a past that
    nobody recorded==: how long the smelting lasted, how hot the fires were and why the work stopped.
    Statement 3 may sound like praise, but it claims a technique, not a merit.'

- id: q_fact_inference_judgement_0090
  difficulty: medium
  skill: checkable_record
  statements:
  - text: Satellite pictures show that the lake below the glacier is three times as wide as it
      was in 1990.
    category: F
    rationale: The pictures can be compared.
  - text: The warning siren failed to sound during both of the drills that were held last year.
    category: F
    rationale: The drills were witnessed and logged.
  - text: Water now seeping from the foot of the natural dam means that the ice inside it is melting.
    category: I
    rationale: Hidden melting is deduced from the seepage.
  - text: Leaving 3,000 people downstream to sleep under such a threat for another summer is indefensible.
    category: J
    rationale: “Indefensible” is the writer’s verdict.
  distractors:
  - text: FIJJ
    distractorType: unsupported
    rationale: Statement 2 records two failed drills, and 3 deduces hidden melting without blaming
      anyone.
  - text: JFJF
    distractorType: missed_signal
    rationale: Statement 1 is a measurement and 3 a deduction; the condemnation is in 4.
  - text: JIIF
    distractorType: unsupported
    rationale: Statements 1 and 2 report observations and no more, whereas 4 condemns.
  explanation: “Failed” in statement 2 describes what happened at a drill; it is not the writer’s
    opinion. Statement 1 is equally checkable. In statement 3, ==“means that” leads from visible
    seepage to invisible ice==. Statement 4 condemns the treatment of the villages.

- id: q_fact_inference_judgement_0091
  difficulty: easy
  skill: inferred_cause
  statements:
  - text: Seven river dolphins were found dead in fishing nets along this stretch between January
      and June.
    category: F
    rationale: The deaths were found and counted.
  - text: Since all seven were caught in fine nylon mesh, the animals presumably cannot detect
      it.
    category: I
    rationale: The dolphins’ inability is proposed as an explanation.
  - text: As the river shrinks in the dry months, dolphins and nets are likely to meet more often.
    category: I
    rationale: More encounters are predicted from the shrinking river.
  - text: A fishers’ leader has said that a ban on the nets would be cruel to poor families.
    category: F
    rationale: The leader’s remark is on record.
  distractors:
  - text: JJIF
    distractorType: unsupported
    rationale: Statement 1 counts deaths and 2 proposes a reason; neither passes a verdict.
  - text: JIFJ
    distractorType: missed_signal
    rationale: Statement 1 is a count, 3 is a forecast, and “cruel” in 4 is the fishers’ leader’s
      word.
  - text: FJFJ
    distractorType: missed_signal
    rationale: Statements 2 and 3 reason from evidence, and 4 reports an opinion without adopting
      it.
  explanation: The subject is distressing, but ==the writer never approves or disapproves==. Statement
    1 counts deaths and 4 reports an opinion. Statement 2 suggests why the animals were caught,
    and 3 predicts what the dry season will bring.

- id: q_fact_inference_judgement_0092
  difficulty: hard
  skill: inferred_present
  statements:
  - text: Three phones are sold in the city for each one handed in, so a great many old handsets
      are lying in drawers.
    category: I
    rationale: The handsets’ whereabouts are concluded from a gap in the figures.
  - text: Gluing in a battery so that a ₹20,000 phone dies with it is engineering put to an unworthy
      use.
    category: J
    rationale: “Unworthy” condemns the design.
  - text: The recycler recovers more gold from a tonne of circuit boards than the nearest mine
      does from a tonne of its best ore.
    category: F
    rationale: Two measured yields are compared.
  - text: People who will not part with a dead phone even for cash are worried about the photographs
      still on it.
    category: I
    rationale: A motive is read from behaviour.
  distractors:
  - text: FJJI
    distractorType: too_strong
    rationale: Nobody has looked in the drawers in statement 1, and “best ore” in 3 is a grade,
      not praise.
  - text: FJFI
    distractorType: too_strong
    rationale: The sales and returns in statement 1 are recorded, but where the missing phones
      are is a conclusion.
  - text: IJJI
    distractorType: wrong_sense
    rationale: Statement 3 compares two measurable yields, and “best” only identifies the richest
      ore.
  explanation: Statement 3 is the most surprising, but ==both yields can be weighed==, so it is
    a fact. Statements 1 and 4 sound like common knowledge, yet each supplies an unobserved explanation
    for something observed. Statement 2 condemns a design choice.

- id: q_fact_inference_judgement_0093
  difficulty: medium
  skill: inferred_present
  statements:
  - text: One released cheetah’s signal has not moved for two days, so either the collar has dropped
      off or the animal is dead.
    category: I
    rationale: Possible explanations are deduced from the signal.
  - text: With antelope so scarce inside the park, the surviving cats will turn to village goats
      before long.
    category: I
    rationale: Their behaviour is predicted from the lack of prey.
  - text: Bringing in predators before restoring their prey was doing things in the wrong order.
    category: J
    rationale: It criticises the project’s planning.
  - text: Rangers counted fewer antelope this spring than last, although they covered twice the
      distance.
    category: F
    rationale: Both counts and distances are in the survey records.
  distractors:
  - text: IFJI
    distractorType: too_strong
    rationale: The raids in statement 2 have not happened, whereas the counts in 4 have been made.
  - text: FIJI
    distractorType: too_strong
    rationale: Statement 1 goes from a still collar to its possible causes, while 4 stops at the
      counts.
  - text: FFJF
    distractorType: too_strong
    rationale: Statements 1 and 2 start from something observed, but each ends on something unknown.
  explanation: Statement 4 invites the conclusion that antelope are declining, but ==it reports
    only the counts==. Statements 1 and 2 do take the next step, to a collar’s fate and to the
    cats’ future diet. Statement 3 finds fault with the plan.

- id: q_fact_inference_judgement_0094
  difficulty: easy
  skill: checkable_record
  statements:
  - text: Instruments on the rover detected sulphur in the lunar soil at each of its four stops.
    category: F
    rationale: The readings are in the mission’s data.
  - text: Its wheels sank deeper near the crater, so the soil there is probably looser.
    category: I
    rationale: The soil’s condition is deduced from the tracks.
  - text: The rover covered 96 metres in all, rather less than the distance its designers had
      planned.
    category: F
    rationale: Distance travelled and distance planned are both recorded.
  - text: A science magazine named the mission the most inspiring event of the year.
    category: F
    rationale: The magazine’s choice is published.
  distractors:
  - text: FFIJ
    distractorType: missed_signal
    rationale: Statement 2 is the deduction; 3 compares two recorded distances and 4 reports an
      award.
  - text: JIIF
    distractorType: unsupported
    rationale: Statements 1 and 3 give mission data, with no opinion and no conclusion added.
  - text: JFFJ
    distractorType: missed_signal
    rationale: Statement 1 is a reading, 2 is a deduction from tracks, and the praise in 4 is
      a magazine’s.
  explanation: Readings, distances and a magazine’s award can all be looked up, so statements
    1, 3 and 4 are facts. Statement 2 alone ==goes from what was seen to what was not==, from
    deep wheel tracks to the looseness of the soil.

- id: q_fact_inference_judgement_0095
  difficulty: hard
  skill: implied_verdict
  statements:
  - text: One clear view of the stars for 300 astronomers does not outweigh safe streets for 12,000
      villagers.
    category: J
    rationale: It weighs two interests and prefers one.
  - text: Because shielded lamps cost just ₹400 more apiece, the observatory can fairly be asked
      to pay for them.
    category: J
    rationale: “Can fairly be asked” says who ought to pay.
  - text: Brightening at its present rate, the sky will hide the faintest galaxies from the telescope
      within a decade.
    category: I
    rationale: A future loss is projected from a trend.
  - text: Exposures taken towards the town come out twice as foggy as those taken towards the
      mountains.
    category: F
    rationale: The exposures can be measured and compared.
  distractors:
  - text: JIIF
    distractorType: missed_signal
    rationale: Statement 2 begins with “because”, but what it reaches is a view on who should
      pay.
  - text: JIFF
    distractorType: missed_signal
    rationale: Statement 2 assigns a duty, and 3 describes a loss that is still ten years away.
  - text: JJFI
    distractorType: too_strong
    rationale: Statement 3 is a projection, while 4 compares exposures without naming a cause.
  explanation: Statement 2 has a reason and a figure, yet ==its conclusion is about what is fair==,
    so it is a judgement like the weighing in 1. Statement 3 projects a trend. Statement 4 compares
    measurements and leaves you to guess the cause.

- id: q_fact_inference_judgement_0096
  difficulty: easy
  skill: prediction
  statements:
  - text: Now that satellite beacons cost less than a fishing net, most boat owners will probably
      buy one.
    category: I
    rationale: Purchases are predicted from the lower price.
  - text: Sending crews far out to sea with no means of calling for help is thoroughly irresponsible.
    category: J
    rationale: “Irresponsible” is the writer’s censure.
  - text: The coastguard reached boats with beacons three hours sooner, on average, than boats
      without them.
    category: F
    rationale: Rescue logs would give both averages.
  - text: Several beacons go silent at the edge of the protected zone, which suggests that crews
      are switching them off.
    category: I
    rationale: The crews’ action is deduced from where signals stop.
  distractors:
  - text: FJIF
    distractorType: too_strong
    rationale: Statements 1 and 4 reach beyond the evidence, whereas 3 stays within the rescue
      logs.
  - text: IFIJ
    distractorType: missed_signal
    rationale: Statement 2 is censure, 3 is a recorded comparison, and 4 explains the silence
      without condemning it.
  - text: FFFJ
    distractorType: missed_signal
    rationale: Statement 1 is a forecast, 2 is the only verdict, and 4 is a deduction.
  explanation: Statement 3 compares rescue times that ==have already been logged==, so it is a
    fact. Statement 1 predicts what owners will do, and 4 works out what crews are doing unseen.
    Statement 2 calls a practice irresponsible.

- id: q_fact_inference_judgement_0097
  difficulty: medium
  skill: checkable_record
  statements:
  - text: Radar tracks show that nine in ten migrating flocks changed course before reaching the
      offshore turbines.
    category: F
    rationale: The tracks record what the flocks did.
  - text: Stopping the blades for twelve nights a year is a sacrifice that the operator can well
      be expected to make.
    category: J
    rationale: It says that the sacrifice may properly be demanded.
  - text: Since birds struck at sea sink without trace, the true toll is higher than the eleven
      carcasses recovered.
    category: I
    rationale: Unseen deaths are concluded from the way carcasses are lost.
  - text: The operator’s consultants put the likely loss at forty birds a year in their submission
      to the inquiry.
    category: F
    rationale: The estimate appears in a submission that can be read.
  distractors:
  - text: JJII
    distractorType: missed_signal
    rationale: Statement 1 gives radar data, and the estimate in 4 is the consultants’, not the
      writer’s.
  - text: FFII
    distractorType: wrong_sense
    rationale: “Expected” in statement 2 means “required”, and 4 only reports an estimate.
  - text: JFIF
    distractorType: missed_signal
    rationale: Statement 1 holds no opinion, while 2 tells the operator what it ought to give
      up.
  explanation: Statements 3 and 4 both concern uncounted birds, but ==the writer reasons in 3
    and merely cites in 4==. Statement 1 reports radar tracks. In statement 2, “can well be expected”
    places a duty on the operator, so it is a judgement.

- id: q_fact_inference_judgement_0098
  difficulty: hard
  skill: verdict_with_figures
  statements:
  - text: Two inspections in 17 years fall short of the care that a bridge carrying 60,000 vehicles
      a day deserves.
    category: J
    rationale: The standard is what the bridge “deserves”, not any stated rule.
  - text: Rust stains on the outside of the piers mean that salt water has reached the steel within.
    category: I
    rationale: Hidden corrosion is deduced from surface stains.
  - text: The sea bridge sags four centimetres more at midday than at dawn, and recovers again
      each night.
    category: F
    rationale: The daily movement can be measured.
  - text: Motorists, having paid for its upkeep through tolls, have a right to see the engineers’
      findings.
    category: J
    rationale: It asserts a moral entitlement.
  distractors:
  - text: FIFJ
    distractorType: too_narrow
    rationale: The counts in statement 1 are checkable, but no rule is cited; the shortfall is
      the writer’s verdict.
  - text: FFFJ
    distractorType: too_strong
    rationale: Statement 1 measures the inspections against an opinion, and the steel in 2 has
      not been seen.
  - text: JFIJ
    distractorType: too_strong
    rationale: Statement 2 reasons from stains to hidden steel, whereas 3 describes a movement
      that instruments record.
  explanation: Had statement 1 said that the inspections fell short of a legal minimum, it would
    be a fact. It says that they fall short of ==what the bridge deserves==, a judgement, like
    the right claimed in 4. Statement 2 deduces hidden damage and 3 reports a measurement.

- id: q_fact_inference_judgement_0099
  difficulty: medium
  skill: prediction
  statements:
  - text: Training 500 technicians before the chip plant is even built shows admirable foresight
      on the college’s part.
    category: J
    rationale: “Admirable” is the writer’s praise.
  - text: The plant’s advertisements all ask for ten years’ experience, so its first engineers
      will come from abroad or from rivals.
    category: I
    rationale: The source of recruits is predicted from the advertisements.
  - text: Applications for the college’s electronics diploma tripled in the year after the plant
      was announced.
    category: F
    rationale: It gives a recorded rise and its date.
  - text: Rents around the site should climb once several thousand well-paid staff begin looking
      for homes.
    category: I
    rationale: “Should” marks an expected effect on rents.
  distractors:
  - text: JFFJ
    distractorType: wrong_sense
    rationale: Statement 2 predicts where recruits will come from, and “should” in 4 forecasts
      rents without welcoming the rise.
  - text: IFFI
    distractorType: missed_signal
    rationale: “Shows” in statement 1 leads to praise, and the hiring in 2 has not yet happened.
  - text: IIFJ
    distractorType: wrong_sense
    rationale: Statement 1 admires the college, while “should” in 4 means only “are likely to”.
  explanation: “Shows” makes statement 1 look like reasoning, but ==what is shown is something
    “admirable”==. “Should” makes statement 4 look like advice, but it is a forecast, as 2 is.
    Statement 3 dates a rise in applications without claiming a cause.

- id: q_fact_inference_judgement_0100
  difficulty: easy
  skill: reported_view
  statements:
  - text: In a trial last month, the steelworks ran one furnace on hydrogen for eleven hours.
    category: F
    rationale: The trial was observed and timed.
  - text: Its managing director hailed the trial as the most important day in the company’s history.
    category: F
    rationale: The director’s words can be verified.
  - text: As hydrogen still costs three times as much as coal, a full changeover is unlikely this
      decade.
    category: I
    rationale: The pace of change is predicted from costs.
  - text: Safety rules at the works say that hydrogen pipes must be tested for leaks every shift.
    category: F
    rationale: The works’ safety rules would show this requirement.
  distractors:
  - text: FIJJ
    distractorType: missed_signal
    rationale: Statements 2 and 4 report a speech and a rule, and 3 forecasts without approving
      or objecting.
  - text: IFJJ
    distractorType: missed_signal
    rationale: Statement 1 records a trial, 3 is a forecast, and the “must” in 4 comes from the
      safety rules.
  - text: IIIF
    distractorType: unsupported
    rationale: Statements 1 and 2 tell you what was done and said, and conclude nothing.
  explanation: The praise in statement 2 and the “must” in 4 are reported from a director and
    a rule book, and statement 1 records an event. Only statement 3 ==uses a known cost to predict
    an unknown future==, so it is the one inference.

- id: q_fact_inference_judgement_0101
  difficulty: hard
  skill: inferred_past
  statements:
  - text: Drawn on paper first manufactured in 1962, the sketch is not the work of a painter who
      died in 1955.
    category: I
    rationale: Authorship is ruled out by reasoning from the paper.
  - text: It hung for three months at the biennale above a label describing it as his finest late
      drawing.
    category: F
    rationale: The display and the label were there for visitors to see.
  - text: The curators owed the public a second opinion before they put his name on that wall.
    category: J
    rationale: “Owed” says that the curators failed in a duty.
  - text: Whoever made it had the run of the painter’s studio, for it copies a canvas that never
      left the room.
    category: I
    rationale: The forger’s access is deduced from the subject copied.
  distractors:
  - text: IFJF
    distractorType: too_strong
    rationale: The maker in statement 4 is unknown, and access to the studio is concluded from
      what was copied.
  - text: FFJF
    distractorType: too_strong
    rationale: Statements 1 and 4 are strong deductions, but no witness or record shows who drew
      the sketch.
  - text: FJJI
    distractorType: missed_signal
    rationale: Statement 1 reasons from the paper’s date, and “finest” in 2 is the label’s word.
  explanation: An inference can be all but certain and still be an inference. Statements 1 and
    4 ==reason from clues to an unknown maker==, with no hedge in either. Statement 2 describes
    a display and its label, and 3 reproaches the curators.

- id: q_fact_inference_judgement_0102
  difficulty: easy
  skill: checkable_record
  statements:
  - text: Nobody has applied to be the projectionist’s apprentice, so his skills will probably
      disappear when he retires.
    category: I
    rationale: A future loss is predicted from the lack of applicants.
  - text: He has threaded the same two projectors at the cinema every working day since 1984.
    category: F
    rationale: Employment records and colleagues could confirm this.
  - text: He told a student interviewer that digital pictures look cold and lifeless beside film.
    category: F
    rationale: It reports his opinion, given in an interview.
  - text: The scratches on the old print are all on one edge, so a worn roller must have caused
      them.
    category: I
    rationale: A cause is deduced from the position of the scratches.
  distractors:
  - text: JFJI
    distractorType: missed_signal
    rationale: Statement 1 predicts a loss without lamenting it, and the opinion in 3 is the projectionist’s.
  - text: JIFF
    distractorType: too_strong
    rationale: Statement 1 is a forecast, 2 is his work record, and the worn roller in 4 is deduced.
  - text: IIJF
    distractorType: missed_signal
    rationale: Statements 2 and 3 report his career and his words, whereas 4 works out a cause.
  explanation: 'Statement 2 gives a career record, and statement 3 reports an opinion without
    sharing it; both are facts. Statements 1 and 4 each contain ==a known detail followed by an
    unknown==: no applicants and a lost skill, edge scratches and a worn roller.'

- id: q_fact_inference_judgement_0103
  difficulty: medium
  skill: verdict_with_figures
  statements:
  - text: ₹500 was a paltry sum to give the village singer for a tune that went on to earn ₹2
      crore.
    category: J
    rationale: “Paltry” condemns the payment.
  - text: The film’s composer repeats her one wrong note, so he learnt the tune from the archive’s
      recording.
    category: I
    rationale: His source is deduced from a shared slip.
  - text: Her name appears nowhere in the film’s credits, which list the song as traditional.
    category: F
    rationale: The credits can be viewed.
  - text: Whatever the copyright law allows, the honourable course is to share the royalties with
      her.
    category: J
    rationale: It recommends what honour requires.
  distractors:
  - text: FIFI
    distractorType: too_narrow
    rationale: The sums in statement 1 serve the word “paltry”, and 4 recommends instead of predicting.
  - text: FJFJ
    distractorType: missed_signal
    rationale: Statement 1 is the complaint, while “wrong note” in 2 is only a clue to the composer’s
      source.
  - text: JJFI
    distractorType: wrong_sense
    rationale: Statement 2 uses a wrong note as evidence and criticises nobody, whereas 4 urges
      a course of action.
  explanation: Statement 2 treats ==a copied mistake as evidence of copying==, which is an inference.
    Statement 3 may stir sympathy, but it only describes the credits. The writer’s own views come
    in statements 1 and 4, with “paltry” and “honourable”.

- id: q_fact_inference_judgement_0104
  difficulty: medium
  skill: implied_verdict
  statements:
  - text: Most girls arrive at the cricket academy already bowling a straight ball, so they must
      have learnt the game at home or in the street.
    category: I
    rationale: Their earlier play is concluded from the skill that they bring.
  - text: Giving the girls the nets only after the boys have finished sends entirely the wrong
      message.
    category: J
    rationale: “The wrong message” is disapproval.
  - text: Coach Shaheen, who has run the academy unpaid for six years, is overdue for some recognition.
    category: J
    rationale: “Overdue” says that she deserves recognition.
  - text: Four of the academy’s players made the state side last season, more than from any other
      club.
    category: F
    rationale: Team lists would confirm this.
  distractors:
  - text: IIFF
    distractorType: missed_signal
    rationale: Statement 2 objects to an arrangement, and 3 says that a reward is deserved.
  - text: FJFF
    distractorType: missed_signal
    rationale: “So” in statement 1 leads to games that nobody at the academy saw, and “overdue”
      in 3 is an opinion.
  - text: FIJF
    distractorType: missed_signal
    rationale: Statement 1 goes beyond the girls’ observed skill, and 2 calls a message wrong
      instead of deducing one.
  explanation: 'Statement 4 reflects well on the academy, but it is a count. Statement 3 goes
    further: ==“overdue for recognition” says what the coach deserves==. Statement 2 disapproves
    of the practice schedule, and 1 infers the girls’ past from their bowling.'

- id: q_fact_inference_judgement_0105
  difficulty: hard
  skill: inferred_present
  statements:
  - text: A race ought to be decided by the athlete’s arms, and not by who can find ₹8 lakh for
      a chair.
    category: J
    rationale: It states what the writer thinks racing should reward.
  - text: Every finalist who changed to a carbon chair this season went on to record a faster
      time than the year before.
    category: F
    rationale: Equipment lists and timings would confirm it.
  - text: Those who kept their old chairs improved just as much, so the credit belongs to the
      resurfaced track.
    category: I
    rationale: A cause is identified by comparing two groups.
  - text: On the slower surface at the national games, the same athletes ought to finish about
      two seconds later.
    category: I
    rationale: “Ought to” expresses an expected time.
  distractors:
  - text: JFFI
    distractorType: too_strong
    rationale: “The credit belongs” in statement 3 names a cause, which is concluded from the
      timings and not shown in them.
  - text: JIFI
    distractorType: too_strong
    rationale: Statement 2 lists results without explaining them; the explanation comes in 3.
  - text: JIII
    distractorType: unsupported
    rationale: Statement 2 says that faster times followed the change of chair, not that they
      resulted from it.
  explanation: Statement 2 reports ==a sequence, not a cause==, so it is a fact. Statement 3 does
    name a cause, and “credit” there is not praise. Of the two uses of “ought to”, the one in
    statement 1 prescribes and the one in 4 predicts.

- id: q_fact_inference_judgement_0106
  difficulty: easy
  skill: prediction
  statements:
  - text: Bidding for the new kabaddi franchise closed at ₹48 crore, twice the reserve price.
    category: F
    rationale: The auction result is recorded.
  - text: The winning firm has booked a stadium in Agartala, so it presumably means to base the
      team there.
    category: I
    rationale: An intention is deduced from the booking.
  - text: Such a high price will probably encourage the league to auction another team next year.
    category: I
    rationale: The league’s next step is predicted from the price.
  - text: A losing bidder complained to reporters that the auction had been unfairly rushed.
    category: F
    rationale: The complaint was made on the record.
  distractors:
  - text: FJFJ
    distractorType: missed_signal
    rationale: Statement 2 guesses at a plan, 3 is a forecast, and “unfairly” in 4 is the loser’s
      word.
  - text: IJIJ
    distractorType: missed_signal
    rationale: Statement 1 is a result, 2 is a deduction, and 4 reports a complaint without joining
      in.
  - text: IIFF
    distractorType: too_strong
    rationale: Statement 1 gives a recorded price, whereas 3 looks to an auction not yet announced.
  explanation: The first and last statements report what was paid and what was said. The middle
    two ==use those known events to guess at plans==, the buyer’s and the league’s. Nothing here
    is a judgement, because the only complaint belongs to a losing bidder.

- id: q_fact_inference_judgement_0107
  difficulty: hard
  skill: checkable_record
  statements:
  - text: A clip that wrongly named a Dhanbad baker as the arrested man was shared 4 lakh times
      before police issued a correction.
    category: F
    rationale: The misidentification and the share count can both be verified.
  - text: Eleven hours is longer than any platform with 3,000 moderators has a right to take over
      such a complaint.
    category: J
    rationale: It sets the writer’s own limit on an acceptable delay.
  - text: The first fifty shares came within a single second, so it was software that set the
      clip going.
    category: I
    rationale: Automation is deduced from the speed of sharing.
  - text: Fewer than one in a hundred of the accounts that shared the clip went on to share the
      correction.
    category: F
    rationale: The platform’s data would give the proportion.
  distractors:
  - text: JJIF
    distractorType: wrong_sense
    rationale: “Wrongly” in statement 1 means “incorrectly”, which the arrest record can establish.
  - text: FJII
    distractorType: unsupported
    rationale: Statement 4 gives a proportion from sharing data and draws no lesson from it.
  - text: JJFI
    distractorType: missed_signal
    rationale: Statement 1 records an error, 3 deduces an unseen program, and 4 is a plain count.
  explanation: In statement 1, ==“wrongly” marks a checkable error, not a moral verdict==. Statement
    4 is another count. Statement 2 has figures too, but says what a platform has a right to do.
    Statement 3 concludes from timing that software was at work.

- id: q_fact_inference_judgement_0108
  difficulty: medium
  skill: checkable_record
  statements:
  - text: Students with the free newspaper subscription log in mostly before recruitment tests,
      so they value it chiefly as a study aid.
    category: I
    rationale: Their motive is concluded from when they log in.
  - text: One in nine of last year’s students began paying when the free period came to an end.
    category: F
    rationale: Billing records give the proportion.
  - text: At that rate, this year’s 18,000 free accounts should produce about 2,000 paying readers.
    category: I
    rationale: “Should” marks a projection from last year’s rate.
  - text: The marketing head called the scheme a waste of money in a note to the publisher.
    category: F
    rationale: The note can be produced.
  distractors:
  - text: JFIJ
    distractorType: missed_signal
    rationale: Statement 1 deduces a motive without criticising it, and “a waste” in 4 is the
      marketing head’s phrase.
  - text: IJIJ
    distractorType: missed_signal
    rationale: Statement 2 gives a proportion without rating it, and 4 reports someone else’s
      verdict.
  - text: JJIF
    distractorType: unsupported
    rationale: Statements 1 and 2 neither praise nor blame; one reasons from data and the other
      reports it.
  explanation: Statements 2 and 3 use the same rate, but ==one records last year and the other
    projects this year==. Statement 1 also goes beyond its data. Statement 4 contains a harsh
    opinion, but it is reported from a note, so there is no judgement in the set.

- id: q_fact_inference_judgement_0109
  difficulty: easy
  skill: inferred_cause
  statements:
  - text: It is a pity that the comic fair gives its best stalls to toy sellers and not to artists.
    category: J
    rationale: “It is a pity” expresses regret.
  - text: Regional-language titles sold out by noon, so publishers had evidently underestimated
      the demand for them.
    category: I
    rationale: The publishers’ expectations are deduced from the sell-out.
  - text: This year’s fair had 140 stalls, of which 31 were run by people who draw their own comics.
    category: F
    rationale: The stalls can be counted.
  - text: With the hall already full to capacity, the organisers will probably seek a larger venue.
    category: I
    rationale: A move is predicted from the crowding.
  distractors:
  - text: FFJI
    distractorType: missed_signal
    rationale: Statement 1 is a regret, 2 is a deduction, and 3 counts stalls without comment.
  - text: JFFJ
    distractorType: too_strong
    rationale: Statement 2 reads the publishers’ minds from sales, and 4 predicts a move without
      recommending it.
  - text: FIJJ
    distractorType: missed_signal
    rationale: The opinion is in statement 1; 3 is a count and 4 a forecast.
  explanation: Statements 1 and 3 are about the same stalls, but ==one regrets and the other counts==.
    Statement 2 works backward from a sell-out to what publishers expected, and statement 4 works
    forward from a full hall to the organisers’ next step.

- id: q_fact_inference_judgement_0110
  difficulty: medium
  skill: implied_verdict
  statements:
  - text: Firms that take new apprentices every year but never hire one are using the scheme as
      a source of low-cost labour.
    category: I
    rationale: A motive is deduced from the firms’ hiring pattern.
  - text: Once the stipend subsidy ends in June, the number of places on offer is going to shrink.
    category: I
    rationale: A fall in places is predicted from the subsidy’s end.
  - text: A year spent sweeping the workshop floor is no fit return for a young person’s trust.
    category: J
    rationale: “No fit return” condemns the treatment.
  - text: The institute has a duty to visit each workshop, whether or not the regulations require
      it.
    category: J
    rationale: It asserts a moral duty independent of any rule.
  distractors:
  - text: FFJJ
    distractorType: too_strong
    rationale: The motive in statement 1 and the shrinkage in 2 are reasoned out, not recorded.
  - text: FIJI
    distractorType: missed_signal
    rationale: Statement 1 goes from hiring records to a motive, and 4 asserts a duty instead
      of predicting anything.
  - text: IFJI
    distractorType: missed_signal
    rationale: Statement 2 concerns the future, and 4 says what the institute ought to do.
  explanation: Statement 1 explains the firms’ behaviour and 2 predicts it; neither says that
    it is wrong. Statement 3 does. In statement 4, ==the duty is said to hold whatever the regulations
    say==, so it is the writer’s demand and not a reported rule.
