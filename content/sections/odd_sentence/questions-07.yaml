- id: q_odd_sentence_0161
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        Freshly made soap looks ready to use, but a careful maker will not sell it for a month.
      rationale: >-
        It introduces the wait to be explained.
    - text: >-
        At first the bars still hold much of the water that went into the mixture.
      rationale: >-
        The water in new bars is the reason for the month’s wait.
    - text: >-
        Used in that state, they would turn to slime in the dish within a week.
      rationale: >-
        It shows why the water matters.
    - text: >-
        Left on an open rack, they dry into something that lasts several times as long.
      rationale: >-
        It shows what the wait achieves.
  oddSentence: >-
    The maker begins by weighing the oils, since each kind needs a different amount of alkali.
  explanation: >-
    The paragraph explains ==why new soap is left to dry for a month==. Weighing the oils is the
    very first stage of the work, whereas these sentences all concern bars that are already made.
    Nothing in them picks up the oils or the alkali.

- id: q_odd_sentence_0162
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        Hotels once attached their room keys to brass weights too large for any pocket.
      rationale: >-
        It introduces the heavy key.
    - text: >-
        Notices begging guests to leave the key at the desk had been tried, and had achieved
        nothing.
      rationale: >-
        The ignored notices show that appeals to guests did not work.
    - text: >-
        The lump of metal made no appeal to anyone’s conscience, and guests could not wait to be rid
        of it.
      rationale: >-
        It shows the weight succeeding by discomfort.
    - text: >-
        The manager had got his way by making them want, for reasons of their own, what he wanted
        for his.
      rationale: >-
        It draws the lesson about self-interest.
  oddSentence: >-
    Most people, it appears, will gladly follow a rule once its purpose has been explained.
  explanation: >-
    Requests failed and an awkward weight succeeded, so the lesson is that design can make good
    behaviour selfishly attractive. The sentence about following rules is also a general moral, but
    ==it credits explanation and goodwill==, neither of which played any part in returning the keys.

- id: q_odd_sentence_0163
  difficulty: medium
  skill: different_viewpoint
  sentences:
    - text: >-
        A sewing machine was for many families the first thing that they ever bought on credit.
      rationale: >-
        It introduces the sale on credit.
    - text: >-
        Lending to people with no savings looked reckless, but the makers had noticed something
        about this particular article.
      rationale: >-
        It raises the question of why the lending was safe.
    - text: >-
        Unlike a piano or a sofa, it could be set to work on the day it arrived.
      rationale: >-
        Being able to earn at once is what the makers had noticed about the machine.
    - text: >-
        The customer took in her neighbours’ mending, and the machine paid its own instalments.
      rationale: >-
        It shows how that secured repayment.
  oddSentence: >-
    Tailors feared for their livelihood, and one early workshop was wrecked by a mob.
  explanation: >-
    The paragraph explains ==why it was safe to sell sewing machines on credit==: they earned the
    money to pay for themselves. The tailors’ fear is another group’s reaction to the invention, and
    has no bearing on lending or repayment.

- id: q_odd_sentence_0164
  difficulty: easy
  skill: rival_explanation
  sentences:
    - text: >-
        Fresh from the pod, a cocoa bean is bitter and tastes nothing like chocolate.
      rationale: >-
        It introduces the bitter bean that fermentation will change.
    - text: >-
        It is wrapped, however, in a sweet white pulp, on which yeasts and bacteria quickly set to
        work.
      rationale: >-
        It introduces the yeasts and bacteria that “they” refers to.
    - text: >-
        The heat and acid that they produce soak inwards and break down the bitter substances.
      rationale: >-
        It explains how they alter the bean.
    - text: >-
        What is left is the raw material of the flavour that roasting will bring out.
      rationale: >-
        It arrives at the chocolate flavour missing at the start.
  oddSentence: >-
    Chocolate melts in the mouth because its fat softens just below body temperature.
  explanation: >-
    The paragraph explains ==how fermentation gives a bitter bean its flavour==. The sentence about
    melting explains another pleasure of chocolate, its texture, and the cause is the fat, which has
    nothing to do with the pulp or the microbes.

- id: q_odd_sentence_0165
  difficulty: hard
  skill: mismatched_example
  sentences:
    - text: >-
        Teixeira, who repairs old locks, says that the hardest to open are not the best made but the
        worst.
      rationale: >-
        It states the paradox that badly made locks are the hardest to pick.
    - text: >-
        A precise mechanism responds to his pick exactly as the drawings say it should.
      rationale: >-
        It explains why a good lock is manageable.
    - text: >-
        A cheap, rusty one sticks when it ought to move and moves when it ought to stick, so that he
        can learn nothing from it.
      rationale: >-
        It explains that a bad lock defeats him by behaving unpredictably.
    - text: >-
        His skill consists of reading signals, and is helpless against an object that talks
        nonsense.
      rationale: >-
        It draws from both locks the lesson that his skill needs reliable signals.
  oddSentence: >-
    A chess master, similarly, finds that the stronger his opponent is, the longer the game will
    take.
  explanation: >-
    The locksmith finds bad locks harder because they behave unpredictably. The chess master looks
    like a parallel expert, but his experience is the ordinary one, in which ==better opposition
    means more difficulty==. A true parallel would be a master baffled by a beginner’s senseless
    moves.

- id: q_odd_sentence_0166
  difficulty: medium
  skill: misleading_link
  sentences:
    - text: >-
        Fishermen in parts of Florida collect bait by driving a stake into the ground and rubbing it
        with iron.
      rationale: >-
        It describes the rubbing of a stake, whose effect on worms is then explained.
    - text: >-
        Within minutes hundreds of earthworms come to the surface, which seems a foolish thing for
        them to do.
      rationale: >-
        It poses the puzzle of the worms’ response.
    - text: >-
        The vibration, it turns out, resembles that of a mole digging towards them.
      rationale: >-
        It identifies what the worms take the signal to be.
    - text: >-
        Since moles seldom hunt above ground, fleeing upwards is nearly always the right decision.
      rationale: >-
        It shows that the response is sensible after all.
  oddSentence: >-
    These tunnels let air and rain into the soil, to the benefit of the roots.
  explanation: >-
    The paragraph explains ==why worms surface when the ground vibrates==: they are escaping a
    supposed mole. “These tunnels” might seem to follow from the digging, but no tunnels have been
    mentioned, and their value to plants does nothing to explain the worms’ flight.

- id: q_odd_sentence_0167
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        The gardens of an oasis are often arranged in three storeys, one above another.
      rationale: >-
        It announces the three storeys that palms, fruit trees and vegetables fill.
    - text: >-
        At the top are the date palms, which can stand the full force of the sun.
      rationale: >-
        The palms form the top storey and cast the shade mentioned next.
    - text: >-
        In their shade grow apricots and pomegranates, which would scorch in the open.
      rationale: >-
        The fruit trees form the middle storey, between palms and vegetables.
    - text: >-
        These in turn shelter the vegetables, the most delicate crop of all.
      rationale: >-
        It describes the lowest layer, completing the three.
  oddSentence: >-
    The leaves of the palms are woven into baskets, and their trunks make beams for roofs.
  explanation: >-
    The paragraph describes ==three layers of plants, each shading the one below==. Baskets and
    beams are further benefits of the palm, but they are uses of a cut tree and not one of the three
    storeys that the opening promises.

- id: q_odd_sentence_0168
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        A cliff railway would seem to need a mighty engine, since it hauls a carriage up a slope
        that no ordinary train could attempt.
      rationale: >-
        It raises the expectation that great power is needed.
    - text: >-
        But the carriage is tied by a cable to its twin, which comes down as it goes up.
      rationale: >-
        It introduces the second carriage, which balances the first.
    - text: >-
        The engine is thus asked to lift neither of them, only the difference between the two.
      rationale: >-
        It draws the result of that balance for the engine’s load.
    - text: >-
        When the crowds are going home from the top, that comes to less than nothing, and the task
        is to hold the thing back.
      rationale: >-
        “That” is the difference in weight, which a full descending carriage turns into a surplus.
  oddSentence: >-
    The more passengers the two carriages hold between them, the harder the engine has to work.
  explanation: >-
    The carriages balance each other, so the engine lifts only the difference between them. The
    sentence about more passengers sounds like common sense, but ==it makes the work depend on the
    total, not the difference==. Two full carriages balance as well as two empty ones.

- id: q_odd_sentence_0169
  difficulty: medium
  skill: rival_explanation
  sentences:
    - text: >-
        A camel caravan of a thousand animals was far slower than a party of ten, and harder to
        water.
      rationale: >-
        It gives the drawbacks of a large caravan.
    - text: >-
        Merchants would nevertheless wait months for one to assemble before they set out.
      rationale: >-
        It poses the puzzle of why merchants waited for a large caravan.
    - text: >-
        Their reasoning was that of the small fish that joins a shoal.
      rationale: >-
        It hints at safety in numbers.
    - text: >-
        Raiders would hesitate to attack so many, and if they did, would probably take somebody
        else’s goods.
      rationale: >-
        It explains how numbers protected a merchant from raiders.
  oddSentence: >-
    Most crossings were made in winter because the summer heat dried up the wells.
  explanation: >-
    The paragraph explains ==why merchants waited to travel in large groups==: numbers protected
    them from raiders. The winter season might seem another reason for waiting, but it explains when
    people travelled, not why they accepted the drawbacks of a huge caravan.

- id: q_odd_sentence_0170
  difficulty: easy
  skill: different_viewpoint
  sentences:
    - text: >-
        An X-ray of an old painting sometimes reveals a quite different picture underneath.
      rationale: >-
        It introduces the hidden picture.
    - text: >-
        The usual explanation is not any wish for secrecy but the price of canvas.
      rationale: >-
        It points to cost as the cause.
    - text: >-
        A young artist who could not sell a work simply painted the next one on top of it.
      rationale: >-
        It explains how cost led to overpainting.
    - text: >-
        The poorer he was, the more layers he has left for the museum to discover.
      rationale: >-
        It links his poverty back to what the X-ray finds.
  oddSentence: >-
    Visitors, though, seldom spend more than half a minute in front of any picture.
  explanation: >-
    The paragraph explains ==why one painting lies hidden beneath another==: poor artists reused
    canvas. How long visitors look at pictures is a remark about the museum’s public, and its
    “though” contradicts nothing in the account of the artist’s poverty.

- id: q_odd_sentence_0171
  difficulty: hard
  skill: shifted_meaning
  sentences:
    - text: >-
        Engineers can now build an artificial hand strong enough to crack a walnut and quick enough
        to catch a ball.
      rationale: >-
        It gives the hand’s strength and speed, against which its clumsiness is set.
    - text: >-
        Its wearer may still be unable to carry an egg across the kitchen while holding a
        conversation.
      rationale: >-
        It gives the surprising thing that remains hard.
    - text: >-
        Since the fingers send nothing back, she can tell how hard they are squeezing only by
        watching them.
      rationale: >-
        It explains the difficulty by the lack of touch.
    - text: >-
        What she is waiting for is a hand that feels, and so leaves her eyes free for something
        else.
      rationale: >-
        A sense of touch is the cure for having to watch the fingers.
  oddSentence: >-
    A soft silicone skin makes the hand feel much more natural to anyone who shakes it.
  explanation: >-
    The paragraph says that an artificial hand needs a sense of touch. The silicone skin appears to
    answer that wish, but there ==“feel” means how the hand seems to another person==, not what it
    senses. The wearer would still have to watch the egg.

- id: q_odd_sentence_0172
  difficulty: medium
  skill: different_stage
  sentences:
    - text: >-
        Insulin for the world’s patients used to be extracted from the glands of slaughtered pigs
        and cattle.
      rationale: >-
        It introduces the animal glands on which the supply once depended.
    - text: >-
        The supply was therefore tied to the demand for meat, while the number of people needing it
        rose much faster.
      rationale: >-
        It shows why that source would fall short.
    - text: >-
        A shortage was already being forecast when researchers found a manufacturer that could be
        multiplied overnight.
      rationale: >-
        It announces a new source without naming it.
    - text: >-
        They put the human gene into bacteria, which have been turning out the hormone in vats ever
        since.
      rationale: >-
        The bacteria are the new manufacturer just announced.
  oddSentence: >-
    Its discoverers had sold the patent for a token sum, wanting nobody to profit.
  explanation: >-
    The paragraph tells ==how a limited animal supply was replaced by bacteria==. The sale of the
    patent belongs to the time of the discovery, decades earlier, and concerns profit, not quantity.
    The unnamed “manufacturer” makes the sentence about bacteria indispensable.

- id: q_odd_sentence_0173
  difficulty: hard
  skill: opposite_stance
  sentences:
    - text: >-
        Hanh’s village school had one set of encyclopaedias, thirty years old and wrong about a good
        many things.
      rationale: >-
        It introduces the outdated books.
    - text: >-
        She first caught it out over the height of a local mountain, and remembers the shock to this
        day.
      rationale: >-
        It gives her first discovery of an error.
    - text: >-
        After that she read every article with one eyebrow raised, checking whatever could be
        checked.
      rationale: >-
        It shows the habit that the discovery produced.
    - text: >-
        She doubts whether a better set would have given her half so good an education.
      rationale: >-
        It concludes that the errors did her good.
  oddSentence: >-
    Such are the handicaps with which children from poor schools must begin their careers.
  explanation: >-
    The story treats the faulty books as a lucky accident that taught Hanh to check what she read.
    The sentence about handicaps is a natural comment on an ill-equipped school, but ==it counts as
    a loss what the paragraph counts as a gain==, and careful reading is no handicap.

- id: q_odd_sentence_0174
  difficulty: easy
  skill: mismatched_remedy
  sentences:
    - text: >-
        Barcodes on frozen food used to give a great deal of trouble at the till.
      rationale: >-
        It introduces the trouble with scanning frozen food.
    - text: >-
        A film of frost would form on the packet and scatter the scanner’s light.
      rationale: >-
        The film of frost explains why the scanner fails.
    - text: >-
        Cashiers at Barik’s shop wiped each one on a sleeve, until he noticed how many of them had
        wet cuffs.
      rationale: >-
        Wiping with a sleeve is the cashiers’ makeshift way of clearing the frost.
    - text: >-
        Every counter now has a dry sponge fixed beside the glass for the purpose.
      rationale: >-
        The sponge replaces the sleeve, and “the purpose” is wiping off frost.
  oddSentence: >-
    Loose vegetables, which carry no label, are looked up on a picture chart.
  explanation: >-
    The problem is ==frost that hides a barcode==, dealt with first by sleeves and then by a sponge.
    The picture chart solves a different problem at the same till, goods with no barcode at all, and
    has nothing to do with wiping.

- id: q_odd_sentence_0175
  difficulty: medium
  skill: mismatched_example
  sentences:
    - text: >-
        A pigeon released far from home needs both a map and a compass, and the two are not the same
        thing.
      rationale: >-
        It separates the map from the compass, which are then taken in turn.
    - text: >-
        The compass is well understood, since the bird can take a direction from the sun or the
        Earth’s magnetism.
      rationale: >-
        It disposes of the compass, leaving the map to be discussed.
    - text: >-
        But knowing where north lies is useless unless one also knows which side of home one is on.
      rationale: >-
        It shows why a compass is not enough.
    - text: >-
        How the bird works that out, in a place it has never seen, is still disputed.
      rationale: >-
        It leaves the second requirement as the open question.
  oddSentence: >-
    One wartime bird, for instance, delivered its message despite a serious wound.
  explanation: >-
    The paragraph separates ==knowing direction from knowing position==, and says that only the
    first is understood. The wounded bird is presented as an instance, but it shows endurance, which
    illustrates neither the compass nor the map.

- id: q_odd_sentence_0176
  difficulty: hard
  skill: misleading_link
  sentences:
    - text: >-
        The first department stores let a customer return almost anything and have her money back.
      rationale: >-
        It introduces the refunds whose effect is in dispute.
    - text: >-
        Small shopkeepers predicted ruin, reckoning only the goods that would come back soiled.
      rationale: >-
        It gives the rivals’ incomplete calculation.
    - text: >-
        They had not counted the purchases that a hesitant person makes once the decision no longer
        feels final.
      rationale: >-
        Extra purchases by hesitant customers are what the shopkeepers overlooked.
    - text: >-
        Most of those stayed sold, for it is much harder to give a thing up than never to have had
        it.
      rationale: >-
        It explains why the extra purchases were not returned.
  oddSentence: >-
    Their fears proved justified, as one family business after another closed its doors.
  explanation: >-
    The shopkeepers predicted that refunds would ruin the big stores, and the paragraph shows why
    they were wrong. “Their fears proved justified” seems to pick up that prediction, but ==it is
    about the shopkeepers’ own ruin==, a different fear that no sentence has mentioned.

- id: q_odd_sentence_0177
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        Golfers are told that a ball flies farther on a hot day, and for once the folklore is right.
      rationale: >-
        It states the claim about hot days that rubber and air explain.
    - text: >-
        Part of the gain comes from the rubber, which is springier when it is warm.
      rationale: >-
        Warm rubber is the first of the two causes of the longer flight.
    - text: >-
        The air, too, plays its part, being thinner and offering less resistance.
      rationale: >-
        Thin air is the second cause, which “Together” requires.
    - text: >-
        Together they can add several metres, enough to make a good player change clubs.
      rationale: >-
        It totals the effects of the rubber and the air.
  oddSentence: >-
    A damp ball, on the other hand, takes less spin from the club and is harder to stop.
  explanation: >-
    The paragraph gives ==two reasons why heat lengthens a shot==, the rubber and the air, and then
    adds them up. The damp ball is another effect of weather on golf, but it concerns spin and
    control, so it is not one of the causes that “Together” combines.

- id: q_odd_sentence_0178
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        Polo handicaps rate each player on a scale that runs up to ten, and a team’s rating is the
        sum of its four.
      rationale: >-
        It explains the rating system.
    - text: >-
        Most tournaments set a ceiling on that total, so no one can simply hire the four best.
      rationale: >-
        It introduces the limit on a team.
    - text: >-
        The most sought-after player is consequently not the finest but the one who is better than
        his number.
      rationale: >-
        It explains why a cap on ratings makes an underrated player valuable.
    - text: >-
        A gifted youngster, for instance, may have every team at his door for one season, until the
        committee catches up with him.
      rationale: >-
        The improving youngster is an example of a player better than his rating.
  oddSentence: >-
    The teams change ends after every goal, which evens out the sun and wind.
  explanation: >-
    The paragraph explains ==why an underrated player is the most valuable== when team totals are
    capped. Changing ends is another rule that makes matches fair, but it has no connection with
    ratings or with whom a team hires.

- id: q_odd_sentence_0179
  difficulty: hard
  skill: rival_explanation
  sentences:
    - text: >-
        Travellers of the eighteenth century often carried a passport issued by the country that
        they were visiting, not by their own.
      rationale: >-
        It states the practice that seems strange today.
    - text: >-
        This strikes us as absurd, because we take the document to be a statement of who its holder
        is and where he belongs.
      rationale: >-
        It explains our surprise by the modern meaning.
    - text: >-
        To them it answered a different question, and one on which a foreign government was the
        better authority.
      rationale: >-
        It hints at the older meaning.
    - text: >-
        It said that he was allowed to be on this road, going to that town.
      rationale: >-
        It gives the question that the old passport answered.
  oddSentence: >-
    Forgery was easy because, before photography, one traveller’s description would fit a hundred
    others.
  explanation: >-
    The paragraph explains why a foreign government could issue one’s passport: it was ==a permit
    for a journey, not proof of identity==. The ease of forgery also touches on identity, but it
    explains a weakness of old passports, not who issued them or why.

- id: q_odd_sentence_0180
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        A sheet of handmade paper begins as a vat of water with a little fibre floating in it.
      rationale: >-
        It introduces the vat of fibre into which the sieve is dipped.
    - text: >-
        The maker dips a fine sieve into this and lifts it out level.
      rationale: >-
        Dipping the sieve gathers the fibre that is then shaken.
    - text: >-
        In the few seconds before it drains, she shakes it from side to side and then from front to
        back.
      rationale: >-
        It describes the crucial movement and leaves its purpose open.
    - text: >-
        This tangles the fibres in both directions, so that the sheet will not tear easily either
        way.
      rationale: >-
        It explains the two shakes.
  oddSentence: >-
    Old sheets that have turned brown can sometimes be washed by a skilled restorer.
  explanation: >-
    The paragraph follows ==the few moments in which a sheet is formed==, from vat to sieve to
    shake. Washing old, brown sheets also involves paper and water, but it happens many years later
    and is no part of making them.
